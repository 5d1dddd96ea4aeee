import { zodResolver } from '@hookform/resolvers/zod';
import type { KindedRecord } from '@rotorbook/domain';
import { dequal } from 'dequal/lite';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { haptic } from '@/services/haptics';
import { isInLogbook } from '@/store/draftStore';
import { type Edit, saveRecords } from '@/store/logbookActions';
import { saveWithUndo } from '@/store/saveWithUndo';
import { showToast } from '@/store/toastStore';
import { useAttempt } from '@/ui/useAttempt';

import { type Comparisons, followSaved, type FormValues, isSameDraft } from './followSaved';
import { useStoredDraft } from './useStoredDraft';

type RecordFormOptions<Draft, Fields> = {
  /** Which form this is, such as `flight/new`. A stored draft of the same name is restored. */
  name: string;
  /** What the form makes, as in "Unsaved flight". */
  noun: string;
  schema: z.ZodType<Fields, Draft>;
  /**
   * The records that `fields` stand for. It is also run on the saved values, so it must be pure.
   * `newId` stays with the draft, so that no second save can make a second record.
   */
  edits: (fields: Fields, newId: string) => Edit[];
  compare?: Comparisons;
} & (
  | { /** The live records as a draft. Untouched fields follow it. */ saved: Draft; start?: never }
  | { /** A new record's values. They are read once, and all saved. */ start: Draft; saved?: never }
);

/** Stores the form's records. Given a message, it also shows that in a toast with Undo. */
export type SaveForm = (undoMessage?: string) => Promise<KindedRecord[]>;

function withSeen(edits: Edit[], before: Edit[]): Edit[] {
  return edits.map((edit) => {
    const seen = before.find(
      ({ kind, fields, deleted }) => kind === edit.kind && fields.id === edit.fields.id && !deleted,
    );
    return seen && !edit.deleted ? ({ ...edit, seen: seen.fields } as Edit) : edit;
  });
}

const newIdsOf = (edits: Edit[]) =>
  edits.flatMap(({ fields: { id } }) => (id && !isInLogbook(id) ? id : []));

/**
 * The form behind every record editor. It saves only what the pilot changed, lets the other fields
 * follow sync, and keeps what is typed on the device until it is saved or discarded.
 */
export function useRecordForm<Draft extends FieldValues, Fields>(
  options: RecordFormOptions<Draft, Fields>,
) {
  const { name, noun, schema, edits, saved, compare = {} } = options;
  const stored = useStoredDraft(name, noun);
  const [untouched] = useState(() => saved ?? (options.start as Draft));
  const [opening] = useState(() => {
    const restored = stored.restored?.values as FormValues<Draft> | undefined;
    // The spread supplies fields that the form has gained since the draft was stored.
    const values = {
      seen: { ...untouched, ...restored?.seen },
      typed: { ...untouched, ...restored?.typed },
    };
    return saved ? followSaved(values, saved, compare) : values;
  });
  const form = useForm<Draft, unknown, Fields>({
    resolver: zodResolver(schema),
    defaultValues: opening.typed as DefaultValues<Draft>,
    shouldFocusError: false,
  });
  const [changed, setChanged] = useState(() => !isSameDraft(opening.seen, opening.typed, compare));
  const { attempt, busy, failure } = useAttempt();
  const seen = useRef(opening.seen);
  const stage = useRef<'typing' | 'submitted' | 'saving'>('typing');

  const noteChange = useEffectEvent(() => {
    if (stage.current === 'saving') return;
    const values = { seen: seen.current, typed: form.getValues() };
    const differs = !isSameDraft(values.seen, values.typed, compare);
    setChanged(differs);
    void (differs ? stored.keep(values) : stored.remove());
    // A message at one field is often answered by a change to another.
    if (stage.current === 'submitted') void form.trigger();
  });

  const show = (values: FormValues<Draft>) => {
    if (stage.current === 'saving') return;
    if (dequal(values, { seen: seen.current, typed: form.getValues() })) return;
    seen.current = values.seen;
    form.setValues(values.typed);
  };

  const offerStartOver = useEffectEvent(() => {
    if (!changed) return void stored.remove();
    const onPress = () => show({ seen: untouched, typed: untouched });
    showToast(`Your unsaved ${noun} is back`, { action: { label: 'Start over', onPress } });
  });

  useEffect(() => {
    offerStartOver();
    return form.subscribe({ formState: { values: true }, callback: () => noteChange() });
  }, [form]);

  useEffect(() => {
    if (saved) show(followSaved({ seen: seen.current, typed: form.getValues() }, saved, compare));
  });

  async function store(values: FormValues<Draft>, fields: Fields, undoMessage?: string) {
    const before = saved && schema.safeParse(values.seen).data;
    const changes = withSeen(edits(fields, stored.id), before ? edits(before, stored.id) : []);
    stage.current = 'saving';
    try {
      if (changed) await stored.keep(values, newIdsOf(changes));
      const records = await (undoMessage
        ? saveWithUndo(undoMessage, changes)
        : saveRecords(changes));
      void stored.remove();
      haptic('success');
      return records;
    } catch (error) {
      stage.current = 'submitted';
      throw error;
    }
  }

  /** Validates, and then hands over the way to save, so that a question can come first. */
  function validateThen(onValid: (save: SaveForm, fields: Fields) => Promise<unknown>): void {
    attempt(() => {
      if (stage.current === 'typing') stage.current = 'submitted';
      const values = { seen: seen.current, typed: form.getValues() };
      return form.handleSubmit(
        (fields) => onValid((undoMessage) => store(values, fields, undoMessage), fields),
        () => haptic('error'),
      )();
    });
  }

  // One function for the form's life, so that no field is drawn again on its account.
  const latestSubmit = useRef(validateThen);
  useLayoutEffect(() => {
    latestSubmit.current = validateThen;
  });
  const submit = useCallback<typeof validateThen>((onValid) => latestSubmit.current(onValid), []);

  return { form, changed, newId: stored.id, submit, attempt, busy, failure };
}
