import { ProfileForm } from '@/components/profile/ProfileForm';
import { OnceComplete } from '@/components/shell/OnceComplete';

export default function EditProfileRoute() {
  return (
    <OnceComplete title="Edit profile">
      <ProfileForm />
    </OnceComplete>
  );
}
