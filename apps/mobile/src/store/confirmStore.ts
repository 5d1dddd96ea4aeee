import { create } from 'zustand';

export type Question = {
  title: string;
  message?: string;
  /** The verb that goes ahead, such as "Delete flight". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type OpenQuestion = Question & { answer: (confirmed: boolean) => void };

export const useQuestion = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

/** Asks in a sheet. Dismissing it, or asking something else, answers no. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useQuestion.setState({ question: null });
      resolve(confirmed);
    };
    useQuestion.setState({ question: { ...question, answer } });
  });
}

/** Asks before a screen or a sheet drops what was entered. */
export function confirmDiscard(words?: Partial<Question>): Promise<boolean> {
  return confirm({
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
    ...words,
  });
}
