import { zodResolver } from '@hookform/resolvers/zod';
import { laterDaySchema, LATEST_DAY, shiftDays, SHORTFALL_HORIZONS } from '@rotorbook/domain';
import { useForm } from 'react-hook-form';

import { useJudgedDay } from '@/store/useJudgedDay';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { Layout } from '@/ui/Layout';

type Props = { title?: string; hint?: string; onClose: () => void };

export function DayDialog({
  title = 'Check another day',
  hint = 'See who will still be current if nobody flies before then.',
  onClose,
}: Props) {
  const { today, day, setOn } = useJudgedDay();
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(laterDaySchema(today)),
    defaultValues: { on: day },
  });
  const show = ({ on }: { on: string }) => {
    setOn(on === today ? '' : on);
    onClose();
  };

  return (
    <Dialog
      title={title}
      onClose={onClose}
      onSubmit={handleSubmit(show)}
      action={
        <Button type="submit" variant="primary">
          Show this day
        </Button>
      }
    >
      <Field label="Day" hint={hint} error={formState.errors.on?.message}>
        {(control) => (
          <input type="date" min={today} max={LATEST_DAY} {...control} {...register('on')} />
        )}
      </Field>
      <Layout as="row">
        {day !== today && (
          <Button variant="quiet" onClick={() => show({ on: today })}>
            Today
          </Button>
        )}
        {SHORTFALL_HORIZONS.map((days) => (
          <Button key={days} variant="quiet" onClick={() => show({ on: shiftDays(today, days) })}>
            In {days} days
          </Button>
        ))}
      </Layout>
    </Dialog>
  );
}
