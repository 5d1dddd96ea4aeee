import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { Caption } from '@/ui/Caption';
import { Column } from '@/ui/Column';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { usePageTitle } from './usePageTitle';

export type TabHeaderProps = {
  title: string;
  subtitle?: string;
  /** Round icon buttons across from the title. */
  actions?: ReactNode;
};

export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  usePageTitle(title, useIsFocused());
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
