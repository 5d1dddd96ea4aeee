import { api } from '@/services/api';
import { useUnit } from '@/store/useUnits';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { SettingLine } from '@/ui/SettingLine';
import { useChange } from '@/ui/useChange';

export function DigestSetting() {
  const { unitId, weeklyDigest } = useUnit();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const choose = useChange((enabled: boolean) =>
    api.units.chooseDigest(unitId, { enabled, timeZone }),
  );
  return (
    <>
      <SettingLine
        title="Weekly digest"
        line={`${weeklyDigest ? 'On. You get' : 'Off. It is'} an e-mail each Monday morning, with the counts and who is due.`}
      >
        <Button busy={choose.isPending} onClick={() => choose.mutate(!weeklyDigest)}>
          {weeklyDigest ? 'Turn off' : 'Turn on'}
        </Button>
      </SettingLine>
      {choose.error && <Notice variant="failure">{choose.error.message}</Notice>}
    </>
  );
}
