import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space, type Accent } from '@/theme';

import type { Action } from './action';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Column';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

type EmptyViewProps = {
  icon: IconName;
  accent?: Accent;
  title: string;
  message: string;
  /** What to do next. The first is the main one. */
  actions?: readonly Action[];
  children?: ReactNode;
};

export function EmptyView({ icon, accent, title, message, actions, children }: EmptyViewProps) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} accent={accent} size={56} />
      <Column gap="xxs" style={styles.words}>
        <Text variant="heading" level={2} align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {message}
        </Text>
      </Column>
      {actions && (
        <Row justify="center" wrap>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              {...action}
              size="small"
              variant={index === 0 ? 'primary' : 'tinted'}
            />
          ))}
        </Row>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.md, paddingVertical: space.xl },
  words: { width: '100%', maxWidth: 340 },
});
