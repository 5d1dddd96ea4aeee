import { downloadOutline, printOutline } from 'ionicons/icons';

import { useJudgedDay } from '@/store/useJudgedDay';
import { useUnit } from '@/store/useUnits';
import { Button } from '@/ui/Button';

type Props = { name: string; csv: () => string };

export function ExportButtons({ name, csv }: Props) {
  const { unitName } = useUnit();
  const { day } = useJudgedDay();
  return (
    <div>
      <Button
        variant="quiet"
        icon={downloadOutline}
        onClick={() => downloadCsv(`${unitName} ${name} ${day}`, csv())}
      >
        Export CSV
      </Button>
      <Button variant="quiet" icon={printOutline} onClick={() => print()}>
        Print
      </Button>
    </div>
  );
}

function downloadCsv(name: string, csv: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
  link.download = `${name}.csv`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
