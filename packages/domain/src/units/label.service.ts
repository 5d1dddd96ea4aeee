import { compactCode, compareText } from '../text/text.service';

/** `unit` is given only on the board of all units, and no manager sets it. */
export const LABEL_KINDS = ['unit', 'company', 'fac', 'level', 'qualification'] as const;
export type LabelKind = (typeof LABEL_KINDS)[number];
export type MemberLabel = { kind: LabelKind; name: string };

export const LABEL_KIND_NAMES: Record<LabelKind, string> = {
  unit: 'Unit',
  company: 'Company',
  fac: 'FAC',
  level: 'Readiness level',
  qualification: 'Qualification',
};

export const USUAL_LABELS: MemberLabel[] = [
  ...['FAC 1', 'FAC 2', 'FAC 3', 'FAC 4'].map((name) => ({ kind: 'fac', name }) as const),
  ...['RL 1', 'RL 2', 'RL 3'].map((name) => ({ kind: 'level', name }) as const),
  ...['PC', 'IP', 'SP', 'IE', 'MP'].map((name) => ({ kind: 'qualification', name }) as const),
];

/** Two labels with one key are one: `fac1` is `FAC 1`. */
export function labelKey({ kind, name }: MemberLabel): string {
  return `${kind}:${compactCode(name).replaceAll(',', '')}`;
}

/** The keys in a list such as `company:A Co,fac:FAC 1`. */
export function readLabelKeys(list: string): string[] {
  return list
    .split(',')
    .filter(Boolean)
    .map((label) => label.replace(/:.*/, compactCode));
}

/** One of each label, in the first spelling given, by kind and then by name. */
export function distinctLabels(labels: readonly MemberLabel[]): MemberLabel[] {
  const byKey = new Map([...labels].reverse().map((label) => [labelKey(label), label]));
  return [...byKey.values()].sort(
    (a, b) =>
      LABEL_KINDS.indexOf(a.kind) - LABEL_KINDS.indexOf(b.kind) || compareText(a.name, b.name),
  );
}

/** An aviator can hold many qualifications. Of any other kind, a new label replaces the old. */
export function relabel(
  labels: readonly MemberLabel[],
  { add, remove }: { add: readonly MemberLabel[]; remove: readonly MemberLabel[] },
): MemberLabel[] {
  const removed = remove.map(labelKey);
  const all = [...add, ...labels.filter((label) => !removed.includes(labelKey(label)))];
  return distinctLabels(
    all.filter(
      (label) =>
        label.kind === 'qualification' || label === all.find(({ kind }) => kind === label.kind),
    ),
  );
}

type Labelled = { labels: readonly MemberLabel[] };

/** Those who hold every one of these labels, given by their keys. */
export function withLabels<Person extends Labelled>(
  people: readonly Person[],
  keys: readonly string[],
): Person[] {
  return people.filter(({ labels }) =>
    keys.every((key) => labels.some((label) => labelKey(label) === key)),
  );
}

/** Each person once, under the labels that they hold of a kind. Those with none come last. */
export function groupByLabel<Person extends Labelled>(
  people: readonly Person[],
  kind: LabelKind,
): { name: string; people: Person[] }[] {
  const groups = new Map<string, Person[]>();
  for (const person of people) {
    const names = person.labels.flatMap((label) => (label.kind === kind ? label.name : []));
    const group = groups.get(names.join(', ')) ?? [];
    group.push(person);
    groups.set(names.join(', '), group);
  }
  return [...groups]
    .sort(([a], [b]) => Number(a === '') - Number(b === '') || compareText(a, b))
    .map(([name, group]) => ({ name: name || `${LABEL_KIND_NAMES[kind]} not set`, people: group }));
}
