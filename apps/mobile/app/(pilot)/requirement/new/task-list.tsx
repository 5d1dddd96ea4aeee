import { PasteTasksScreen } from '@/features/requirement';
import { WhenLogbookLoaded } from '@/shell/WhenLogbookLoaded';

export default function PasteTasksRoute() {
  return (
    <WhenLogbookLoaded title="Paste a task list">
      <PasteTasksScreen />
    </WhenLogbookLoaded>
  );
}
