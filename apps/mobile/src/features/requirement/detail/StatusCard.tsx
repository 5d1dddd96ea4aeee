import {
  describeRequirement,
  formatDay,
  shiftDays,
  whatToFly,
  type AssessedRequirement,
} from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { Divider } from '@/ui/Divider';
import { Grid } from '@/ui/Grid';
import { IconTile } from '@/ui/IconTile';
import { Row } from '@/ui/Row';
import { Stat } from '@/ui/Stat';
import { STATUS_ICONS } from '@/ui/statusIcons';
import { Text } from '@/ui/Text';

const EXPIRY_LABELS = {
  currency: 'Last good day',
  semiannual_min: 'Period ends',
  readiness_item: 'Due',
};

type StatusCardProps = { item: AssessedRequirement };

export function StatusCard({ item }: StatusCardProps) {
  const logbook = useLogbook();
  const { requirement, status, standing, badge, advice, lastDoneOn, expiresOn, neededTenths } =
    item;
  const hasLapsed = standing === 'expired' && requirement.kind === 'currency';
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
            {hasLapsed ? `${whatToFly(requirement, neededTenths, logbook)} to renew it` : advice}
          </Text>
        </Column>
      </Row>
      <Text>{describeRequirement(requirement, logbook)}</Text>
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
                value={formatDay(shiftDays(expiresOn, -requirement.warnDays))}
              />
            )}
            {expiresOn && (
              <Stat
                size="small"
                label={EXPIRY_LABELS[requirement.kind]}
                value={formatDay(expiresOn)}
              />
            )}
          </Grid>
        </>
      )}
    </Card>
  );
}
