import { describeManagers } from '@rotorbook/domain';
import { router } from 'expo-router';

import { StackScreen } from '@/shell/StackScreen';
import { useCloseScreen } from '@/shell/useCloseScreen';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { EmptyView } from '@/ui/EmptyView';
import { FailedView } from '@/ui/FailedView';
import { Skeleton } from '@/ui/Skeleton';

import { InvitationAnswers, invitationQuestion, InvitationTerms } from './InvitationParts';
import { useMemberships } from './useMemberships';

/** Where the link in an invitation's mail leads. */
export function InvitationScreen({ unitId }: { unitId: string }) {
  const close = useCloseScreen();
  const { data, error, isFetchedAfterMount, refetch } = useMemberships();
  const roles = data?.memberships.filter((each) => each.unitId === unitId) ?? [];
  const invitation = roles.find(({ status }) => status === 'invited');

  if (invitation) {
    const [set] = invitation.sets;
    const onAccepted = () => (set ? router.replace(`/unit/set/${set.id}`) : close());
    return (
      <StackScreen
        title="Invitation"
        dock={
          <InvitationAnswers invitation={invitation} onAccepted={onAccepted} onDeclined={close} />
        }
      >
        <Card title={invitationQuestion(invitation)}>
          <Caption>{describeManagers(invitation)}</Caption>
          <InvitationTerms invitation={invitation} />
        </Card>
      </StackScreen>
    );
  }

  const outcome = roles[0]
    ? {
        title: 'Already accepted',
        message: `You are in ${roles[0].unitName}. It is under Units in Profile.`,
      }
    : {
        title: 'No such invitation',
        message:
          'It was withdrawn or declined, or sent to another address than the one you signed in with.',
      };
  return (
    <StackScreen title="Invitation">
      {error && (
        <FailedView
          title="The invitation could not be loaded"
          message={error.message}
          onRetry={refetch}
        />
      )}
      {!error && !isFetchedAfterMount && <Skeleton height={240} />}
      {!error && isFetchedAfterMount && (
        <EmptyView
          icon="people-outline"
          {...outcome}
          actions={[{ label: 'Done', onPress: close }]}
        />
      )}
    </StackScreen>
  );
}
