import { NewTaskScreen } from '@/features/requirement';
import { WhenLogbookLoaded } from '@/shell/WhenLogbookLoaded';

export default function NewTaskRoute() {
  return (
    <WhenLogbookLoaded title="New task">
      <NewTaskScreen />
    </WhenLogbookLoaded>
  );
}
