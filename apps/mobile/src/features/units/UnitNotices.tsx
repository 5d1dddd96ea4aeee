import { awaitsAcceptance, type Membership } from '@rotorbook/domain';
import { type Href, router } from 'expo-router';

import { Notice } from '@/ui/Notice';

import { LackedNamesNotice } from './LackedNamesNotice';
import { useMemberships } from './useMemberships';

type Waiting = { key: string; message: string; href: Href };

function waitingIn({ unitId, unitName, role, status, sets }: Membership): Waiting[] {
  if (status === 'invited') {
    const message = `${unitName} invites you to ${role === 'manager' ? 'manage it' : 'join'}`;
    return [{ key: unitId + role, message, href: `/unit/invitation/${unitId}` }];
  }
  return sets
    .filter((set) => awaitsAcceptance(set) || set.news.length > 0)
    .map(({ id, name, standing }) => ({
      key: id,
      message: `${unitName} has ${standing === 'not_accepted' ? 'issued you' : 'changed'} ${name}`,
      href: `/unit/set/${id}`,
    }));
}

/** Invitations and requirement sets that wait for the pilot. With none, or no signal, it is nothing. */
export function UnitNotices() {
  const waiting = useMemberships().data?.memberships.flatMap(waitingIn) ?? [];
  return (
    <>
      {waiting.map(({ key, message, href }) => (
        <Notice
          key={key}
          icon="people-outline"
          message={message}
          action={{ label: 'Review', onPress: () => router.push(href) }}
        />
      ))}
      <LackedNamesNotice />
    </>
  );
}
