import { StarterRulesForm } from '@/features/onboarding';
import { OnceComplete } from '@/shell/OnceComplete';

export default function FirstRequirementsRoute() {
  return (
    <OnceComplete title="Your requirements">
      <StarterRulesForm />
    </OnceComplete>
  );
}
