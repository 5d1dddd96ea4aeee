import { Column } from '@/ui/Column';
import { Grid } from '@/ui/Grid';
import { Hero } from '@/ui/Hero';
import { Icon, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

const FEATURES: [IconName, string][] = [
  ['flash-outline', 'Log a flight in seconds, with no signal'],
  ['shield-checkmark-outline', 'Currency and minimums at a glance'],
  ['download-outline', 'Import 2408-12 forms and CAFRS files'],
  ['document-text-outline', 'Career totals and PDF reports'],
];

type PaywallHeroProps = { lapsed: boolean };

export function PaywallHero({ lapsed }: PaywallHeroProps) {
  return (
    <Hero eyebrow={lapsed ? 'Subscription ended' : 'Rotorbook'}>
      <Column gap="xxs">
        <Text variant="title" level={1}>
          {lapsed ? 'Your logbook is safe' : 'Know you’re current'}
        </Text>
        <Text tone="secondary">
          {lapsed
            ? 'Subscribe to pick up where you left off.'
            : 'One subscription for phone, tablet and web.'}
        </Text>
      </Column>
      <Grid minCellWidth={340}>
        {FEATURES.map(([icon, feature]) => (
          <Row key={icon} gap="sm">
            <Icon name={icon} tone="action" />
            <Text weight="medium">{feature}</Text>
          </Row>
        ))}
      </Grid>
    </Hero>
  );
}
