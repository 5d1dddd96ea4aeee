import { MANAGER_POWERS, UNIT_SHARING, type UnitRole } from '@rotorbook/domain';

import { Column } from '@/ui/Column';
import { Icon } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

type SharingTermsProps = { role: UnitRole; heading: string };

export function SharingTerms({ role, heading }: SharingTermsProps) {
  if (role === 'manager') return <Text>{MANAGER_POWERS}</Text>;
  return (
    <>
      <Column gap="xs">
        <Text weight="semibold">{heading}</Text>
        {[...UNIT_SHARING.seen, UNIT_SHARING.inferred].map((line) => (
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
