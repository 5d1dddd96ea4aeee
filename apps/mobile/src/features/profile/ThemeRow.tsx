import { THEME_CHOICES, type ThemeChoice } from '@rotorbook/domain';
import { StyleSheet, View } from 'react-native';

import { saveRecord } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { toastFailure } from '@/store/toastStore';
import { space } from '@/theme';
import { ListRow } from '@/ui/ListRow';
import { Segments } from '@/ui/Segments';

const LABELS: Record<ThemeChoice, string> = { system: 'System', light: 'Light', dark: 'Dark' };

export function ThemeRow() {
  const profile = useLogbook((logbook) => logbook.profile);
  // The profile is saved whole, so it must have arrived before any of it is changed.
  const complete = useLogbook((logbook) => logbook.complete);
  const choose = (theme: ThemeChoice) =>
    saveRecord('profile', { ...profile, theme }).catch(toastFailure);
  return (
    <>
      <ListRow icon="moon-outline" title="Theme" value={complete ? undefined : 'Loading'} />
      {complete && (
        <View style={styles.choice}>
          <Segments
            label="Theme"
            options={THEME_CHOICES.map((value) => ({ value, label: LABELS[value] }))}
            value={profile.theme}
            onChange={choose}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
