import type { ReactNode } from 'react';

import { Caption } from '@/components/ui/Caption';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { usePageTitle } from '@/hooks/usePageTitle';

export type TabHeaderProps = {
  title: string;
  subtitle?: string;
  /** Round icon buttons across from the title. */
  actions?: ReactNode;
};

export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  usePageTitle(title);
  return (
    <Row>
      <Column gap="none" grow>
        <Text variant="title" level={1}>
          {title}
        </Text>
        <Caption>{subtitle}</Caption>
      </Column>
      {actions}
    </Row>
  );
}
