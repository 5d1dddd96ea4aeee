import {
  dutiesOf,
  formatDutyRoles,
  formatHours,
  roleOfDuty,
  SORTIE_ADDITIONS,
  withDutyRole,
  type ProfileFields,
} from '@rotorbook/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { saveRecord } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { toastFailure } from '@/store/toastStore';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { PickerSheet } from '@/ui/PickerSheet';
import { Row } from '@/ui/Row';
import { RowGroup } from '@/ui/RowGroup';
import { Segments } from '@/ui/Segments';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

const ROLES = [
  { value: 'pic', label: 'PIC' },
  { value: 'instructor', label: 'Instructor' },
  { value: 'sic', label: 'SIC' },
  { value: 'total', label: 'None' },
] as const;

const additionWords = (tenths: number) =>
  tenths > 0 ? `${formatHours(tenths)} h a military sortie` : 'Off';

const save = (fields: Partial<ProfileFields>) => saveRecord('profile', fields).catch(toastFailure);

/** What the civil figures assume, each for the pilot to change. */
export function CivilSettings() {
  const { dutyRoles, sortieAdditionTenths } = useLogbook((logbook) => logbook.profile);
  const [open, setOpen] = useState<'duties' | 'addition'>();
  const close = () => setOpen(undefined);
  return (
    <>
      <RowGroup
        title="How it is counted"
        footnote="Simulator time is in no flight total. Night includes NVG and NVS. Instrument is weather plus hood."
      >
        <ListRow
          icon="swap-horizontal-outline"
          title="Duty table"
          subtitle={formatDutyRoles(dutyRoles)}
          onPress={() => setOpen('duties')}
        />
        <ListRow
          icon="time-outline"
          title="Sortie addition"
          subtitle={`${additionWords(sortieAdditionTenths)}. Some airlines allow one. It is never in the 8710.`}
          onPress={() => setOpen('addition')}
        />
        <ListRow
          icon="checkbox-outline"
          title="Fill the gaps"
          subtitle="Army records hold no cross-country time or landings. Set them on many flights at once."
          onPress={() => router.navigate({ pathname: '/', params: { select: 'on' } })}
        />
      </RowGroup>
      {open === 'duties' && <DutyTableSheet onClose={close} />}
      {open === 'addition' && (
        <PickerSheet
          title="Sortie addition"
          options={SORTIE_ADDITIONS.map((value) => ({ value, label: additionWords(value) }))}
          value={sortieAdditionTenths}
          onChange={(chosen) => save({ sortieAdditionTenths: chosen })}
          onClose={close}
        />
      )}
    </>
  );
}

function DutyTableSheet({ onClose }: { onClose: () => void }) {
  const logbook = useLogbook();
  const { dutyRoles } = logbook.profile;
  return (
    <Sheet
      title="Duty table"
      subtitle="What each duty counts as. Instructor time is also PIC, and None is total time only. A time entered on a flight comes first."
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {dutiesOf(logbook).map((duty) => (
        <Row key={duty} wrap>
          <Text weight="semibold" style={styles.duty}>
            {duty}
          </Text>
          <View style={styles.roles}>
            <Segments
              label={duty}
              options={ROLES}
              value={roleOfDuty(duty, dutyRoles)}
              onChange={(role) => save({ dutyRoles: withDutyRole(dutyRoles, duty, role) })}
            />
          </View>
        </Row>
      ))}
      <Button
        label="Use the usual table"
        variant="quiet"
        disabled={dutyRoles.length === 0}
        onPress={() => save({ dutyRoles: [] })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  duty: { minWidth: 36 },
  roles: { flexGrow: 1, flexBasis: 240 },
});
