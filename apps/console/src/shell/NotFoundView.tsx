import { compassOutline } from 'ionicons/icons';
import { useNavigate } from 'react-router';

import { Button } from '@/ui/Button';
import { EmptyView } from '@/ui/EmptyView';

import { Page } from './Page';

export function NotFoundView() {
  const navigate = useNavigate();
  return (
    <Page title="Not found">
      <EmptyView
        icon={compassOutline}
        title="There is nothing here"
        line="The address may be mistyped, or belong to a unit that you do not manage."
        action={<Button onClick={() => void navigate('/')}>Go to your units</Button>}
      />
    </Page>
  );
}
