import {
  describeRule,
  formatDay,
  shiftDays,
  whatToFly,
  type AssessedRule,
} from '@rotorbook/domain';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { Grid } from '@/components/ui/Grid';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Stat } from '@/components/ui/Stat';
import { STATUS_ICONS } from '@/components/ui/statusIcons';
import { Text } from '@/components/ui/Text';
import { useLogbook } from '@/store/logbookStore';

const EXPIRY_LABELS = {
  currency: 'Last good day',
  semiannual_min: 'Period ends',
  readiness_item: 'Due',
};

type StatusCardProps = { item: AssessedRule };

export function StatusCard({ item }: StatusCardProps) {
  const logbook = useLogbook();
  const { rule, status, standing, badge, advice, lastDoneOn, expiresOn, neededTenths } = item;
  const hasLapsed = standing === 'expired' && rule.kind === 'currency';
  const isJudged = status !== 'grey' && standing !== 'tag_gone';

  return (
    <Card role="group" aria-label="Status">
      <Row gap="sm">
        <IconTile icon={STATUS_ICONS[status]} accent={status} size={52} />
        <Column gap="none" grow>
          <Text variant="title" tone={status}>
            {badge}
          </Text>
          <Text tone="secondary">
            {hasLapsed ? `${whatToFly(rule, neededTenths, logbook)} to renew it` : advice}
          </Text>
        </Column>
      </Row>
      <Text>{describeRule(rule, logbook)}</Text>
      {isJudged && (
        <>
          <Divider />
          <Grid columns={3} minCellWidth={114}>
            <Stat
              size="small"
              label="Last done"
              value={lastDoneOn ? formatDay(lastDoneOn) : 'No record'}
            />
            {expiresOn && status === 'green' && standing !== 'met' && (
              <Stat
                size="small"
                label="Turns amber"
                value={formatDay(shiftDays(expiresOn, -rule.warnDays))}
              />
            )}
            {expiresOn && (
              <Stat size="small" label={EXPIRY_LABELS[rule.kind]} value={formatDay(expiresOn)} />
            )}
          </Grid>
        </>
      )}
    </Card>
  );
}
