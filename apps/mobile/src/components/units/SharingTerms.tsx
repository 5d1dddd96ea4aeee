import { MANAGER_POWERS, UNIT_SHARING, type UnitRole } from '@rotorbook/domain';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

type SharingTermsProps = { role: UnitRole; heading: string };

export function SharingTerms({ role, heading }: SharingTermsProps) {
  if (role === 'manager') return <Text>{MANAGER_POWERS}</Text>;
  return (
    <>
      <Column gap="xs">
        <Text weight="semibold">{heading}</Text>
        {UNIT_SHARING.seen.map((line) => (
          <Row key={line} gap="sm">
            <Icon name="eye-outline" tone="secondary" />
            <Text>{line}</Text>
          </Row>
        ))}
      </Column>
      <Notice icon="lock-closed-outline" message={UNIT_SHARING.neverSeen} />
    </>
  );
}
