import { daysBetween, countOf, formatDay } from '@rotorbook/domain';
import { calendarOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';

import { useJudgedDay } from '@/store/useJudgedDay';
import { Button } from '@/ui/Button';
import { DialogButton } from '@/ui/DialogButton';
import { Notice } from '@/ui/Notice';

import { DayDialog } from './DayDialog';
import { Page } from './Page';

type Props = {
  title: string;
  subject?: string;
  /** Quiet buttons, which come before the day's. */
  tools?: ReactNode;
  actions?: ReactNode;
  fillsWindow?: boolean;
  children: ReactNode;
};

/** A page of statuses, which can be judged on a later day. */
export function JudgedPage({ title, subject, tools, actions, fillsWindow, children }: Props) {
  const { today, on, day, setOn } = useJudgedDay();
  return (
    <Page
      title={title}
      line={`${subject ? `${subject} · as` : 'As'} of ${formatDay(day)}`}
      fillsWindow={fillsWindow}
      actions={
        <>
          {tools}
          <DialogButton icon={calendarOutline} dialog={(close) => <DayDialog onClose={close} />}>
            Check another day
          </DialogButton>
          {actions}
        </>
      }
    >
      {on && (
        <Notice
          action={
            <Button variant="quiet" onClick={() => setOn('')}>
              Back to today
            </Button>
          }
        >
          This is <strong>{formatDay(on)}</strong>, {countOf(daysBetween(today, on), 'day')} from
          now, if nobody flies or renews anything before then.
        </Notice>
      )}
      {children}
    </Page>
  );
}
