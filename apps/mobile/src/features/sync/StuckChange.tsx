import { confirm } from '@/store/confirmStore';
import { toastFailure } from '@/store/toastStore';
import { Button } from '@/ui/Button';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

type StuckChangeProps = {
  title: string;
  details?: string;
  reason: string;
  onFix?: () => void;
  onDiscard: () => Promise<void>;
};

export function StuckChange({ title, details, reason, onFix, onDiscard }: StuckChangeProps) {
  async function discard() {
    const confirmed = await confirm({
      title: 'Discard this change?',
      message: 'An edited entry goes back to how it was. A new one is removed.',
      confirmLabel: 'Discard change',
      destructive: true,
    });
    if (confirmed) await onDiscard().catch(toastFailure);
  }

  return (
    <Card role="group" aria-label={title}>
      <Column gap="xxs">
        <Text weight="semibold">{title}</Text>
        <Caption>{details}</Caption>
        <Text variant="caption" tone="red">
          {reason}
        </Text>
      </Column>
      <Row wrap>
        {onFix && (
          <Button
            label="Fix"
            icon="create-outline"
            variant="tinted"
            size="small"
            grow
            onPress={onFix}
          />
        )}
        <Button
          label="Discard"
          icon="trash-outline"
          variant="secondary"
          size="small"
          grow
          onPress={discard}
        />
      </Row>
    </Card>
  );
}
