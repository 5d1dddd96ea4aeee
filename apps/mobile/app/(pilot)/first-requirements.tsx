import { StarterRulesForm } from '@/components/onboarding/StarterRulesForm';
import { OnceComplete } from '@/components/shell/OnceComplete';

export default function FirstRequirementsRoute() {
  return (
    <OnceComplete title="Your requirements">
      <StarterRulesForm />
    </OnceComplete>
  );
}
