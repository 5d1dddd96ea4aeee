import { ProfileForm } from '@/features/profile';
import { OnceComplete } from '@/shell/OnceComplete';

export default function EditProfileRoute() {
  return (
    <OnceComplete title="Edit profile">
      <ProfileForm />
    </OnceComplete>
  );
}
