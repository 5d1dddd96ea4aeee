import { downloadOutline, printOutline } from 'ionicons/icons';

import { download } from '@/services/download';
import { useJudgedDay } from '@/store/useJudgedDay';
import { useScope } from '@/store/useUnits';
import { Button } from '@/ui/Button';

type Props = { name: string; csv: () => string };

export function CsvButton({ name, csv }: Props) {
  const { unitName } = useScope();
  const { day } = useJudgedDay();
  return (
    <Button
      variant="quiet"
      icon={downloadOutline}
      onClick={() => download(`${unitName} ${name} ${day}.csv`, csv(), 'text/csv')}
    >
      Export CSV
    </Button>
  );
}

export function ExportButtons(props: Props) {
  return (
    <div>
      <CsvButton {...props} />
      <Button variant="quiet" icon={printOutline} onClick={() => print()}>
        Print
      </Button>
    </div>
  );
}
