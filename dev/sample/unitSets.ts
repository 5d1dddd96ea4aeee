import { type SentSet, setTasksFormSchema, type TagMode } from '@rotorbook/domain';

// Made up for development. No number here comes from a regulation or a real task list.

export const SAMPLE_TASKS = [
  '1014 Operate life support equipment',
  '1038 Hovering flight',
  '1040 VMC takeoff',
  '1058 VMC approach',
  '1062 Slope operations',
  '1064 Roll-on landing',
  '1070 Respond to emergencies',
  '2010 Multi-aircraft operations',
];

const aircraft = ['UH-60M'];

export const YEARLY_ITEMS = [
  'Flight physical',
  'Standardization evaluation',
  'Instrument evaluation',
];

function sampleSet(
  name: string,
  hours: number,
  modes: TagMode[],
  tasks: readonly string[],
): SentSet {
  const currency = { kind: 'currency', aircraft, windowDays: 60, warnDays: 14 } as const;
  const minimum = { kind: 'semiannual_min' } as const;
  const text = [['Task', ...modes], ...tasks.map((task) => [task, ...modes.map(() => 2)])]
    .map((row) => row.join('\t'))
    .join('\n');
  const goggles = [
    { ...currency, name: 'NVG currency', category: 'nvg', minTenths: 10 },
    { ...minimum, name: 'NVG hours', category: 'nvg', minTenths: 90 },
  ] as const;
  return {
    name,
    requirements: [
      { ...currency, name: 'Aircraft currency', category: 'total' },
      {
        ...minimum,
        aircraft,
        name: 'Aircraft hours',
        category: 'aircraft',
        minTenths: hours * 10,
        simCreditTenths: 60,
      },
      ...(modes.includes('NG') ? goggles : []),
      { ...minimum, name: 'Instrument hours', category: 'instrument', minTenths: 30 },
      ...YEARLY_ITEMS.map(
        (item) => ({ kind: 'readiness_item', name: item, repeatMonths: 12 }) as const,
      ),
      ...setTasksFormSchema.parse({ text, span: 'year', aircraft: '' }),
    ],
  };
}

/** Eight requirements, and two more for each task. */
export const firstLineSet = (tasks: readonly string[] = SAMPLE_TASKS) =>
  sampleSet('UH-60M FAC 1 with NVG', 48, ['D', 'NG'], tasks);

export const staffSet = () => sampleSet('UH-60M FAC 2', 30, ['D'], SAMPLE_TASKS);
