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
  const chosen = useLogbook((logbook) => logbook.profile.theme);
  return (
    <>
      <ListRow icon="moon-outline" title="Theme" />
      <View style={styles.choice}>
        <Segments
          label="Theme"
          options={THEME_CHOICES.map((value) => ({ value, label: LABELS[value] }))}
          value={chosen}
          onChange={(theme) => saveRecord('profile', { theme }).catch(toastFailure)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
