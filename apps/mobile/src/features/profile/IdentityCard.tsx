import { formatRange, monthName, periodOf } from '@rotorbook/domain';
import { router } from 'expo-router';
import { View } from 'react-native';

import { useLogbook } from '@/store/logbookStore';
import { useEmail } from '@/store/sessionStore';
import { useToday } from '@/store/useToday';
import { corners, space, themed, typeScale } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Column } from '@/ui/Column';
import { Divider } from '@/ui/Divider';
import { Hero } from '@/ui/Hero';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(/\s+/).map(([letter]) => letter);
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

export function IdentityCard() {
  const styles = useStyles();
  const { displayName, rank, birthMonth } = useLogbook((logbook) => logbook.profile);
  const unknown = useLogbook((logbook) => (logbook.complete ? 'Not set' : 'Loading'));
  const email = useEmail();
  const today = useToday();

  return (
    <Hero
      actions={[
        {
          label: 'Edit profile',
          icon: 'create-outline',
          onPress: () => router.push('/edit-profile'),
        },
      ]}
    >
      <Row gap="sm">
        <View aria-hidden style={styles.avatar}>
          {displayName ? (
            <Text variant="number" maxFontSizeMultiplier={1.2}>
              {initialsOf(displayName)}
            </Text>
          ) : (
            <Icon name="person-outline" size={26} />
          )}
        </View>
        <Column gap="none" grow>
          <Text variant="heading" level={2} style={typeScale.number}>
            {`${rank} ${displayName}`.trim() || 'Aviator'}
          </Text>
          <Caption>{email}</Caption>
        </Column>
      </Row>
      <Divider />
      <View style={styles.facts}>
        <Stat
          size="small"
          label="Birth month"
          value={birthMonth ? monthName(birthMonth) : unknown}
        />
        <Stat
          size="small"
          label="Semiannual period"
          value={birthMonth ? formatRange(periodOf(today, birthMonth)) : unknown}
        />
      </View>
    </Hero>
  );
}

const useStyles = themed(({ colors }) => ({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onHeroWell,
    borderRadius: corners.pill,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.xs },
}));
