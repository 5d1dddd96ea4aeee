import { StarterRequirementsForm } from '@/features/onboarding';
import { WhenLogbookLoaded } from '@/shell/WhenLogbookLoaded';

export default function FirstRequirementsRoute() {
  return (
    <WhenLogbookLoaded title="Your requirements">
      <StarterRequirementsForm />
    </WhenLogbookLoaded>
  );
}
