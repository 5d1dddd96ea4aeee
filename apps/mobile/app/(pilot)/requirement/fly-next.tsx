import { FlyNextScreen } from '@/features/requirement';
import { WhenLogbookLoaded } from '@/shell/WhenLogbookLoaded';

export default function FlyNextRoute() {
  return (
    <WhenLogbookLoaded title="What to fly next">
      <FlyNextScreen />
    </WhenLogbookLoaded>
  );
}
