import { ProfileForm } from '@/features/profile';
import { WhenLogbookLoaded } from '@/shell/WhenLogbookLoaded';

export default function EditProfileRoute() {
  return (
    <WhenLogbookLoaded title="Edit profile">
      <ProfileForm />
    </WhenLogbookLoaded>
  );
}
