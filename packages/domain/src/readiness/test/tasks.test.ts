import { aFlight, aLogbook, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import { describe, expect, test } from 'vitest';

import {
  assessLogbook,
  describeListedTask,
  formatStatusCounts,
  planReminders,
  readTaskList,
  taskListRecords,
  taskTagIds,
  tickableTasks,
  withTaskCount,
} from '../..';

const today = '2027-01-07';
const hawk = anAircraft();
const cells = (...rows) => rows.map((row) => row.replaceAll('|', '\t')).join('\r\n');
const read = (text) =>
  readTaskList(text).tasks.map((task) => `${task.name} = ${describeListedTask(task)}`);

describe('a pasted list', () => {
  test.each([
    'Task 1058: 2 day, 2 NG, each training year',
    'Task 1058 - 2 D and 2 NVG',
    'Task 1058 2D 2NG',
    'Task 1058: D x2; goggles x2.',
    'Task\u00a01058\t2 day\t2 NG',
    cells('Task|D|N|NG', 'Task 1058|2||2', '|||'),
    cells('\ufeffTask #|Title|Day|Night|NVG|Total|Remarks', 'Task|1058|2.0|-|2|4|With an IP'),
    cells('Task|Mode|Iterations', 'Task 1058|Day|2', 'task 1058|NG|2'),
    cells('|D|NG', '"Task\n1058"|2|2'),
    'Task,D,NG\n"Task 1058",2,2\n',
    'Task;D;NG\nTask 1058;2;2',
  ])('reads the same from %j', (text) => {
    expect([read(text), readTaskList(text).leftOut]).toEqual([['Task 1058 = 2 D · 2 NG'], []]);
  });

  test('reads an X, either device, a bare number, what is done so far and the period', () => {
    expect(read(cells('Task|D|NVD|Sim', '1070 Emergencies|X|2|1 of 3'))).toEqual([
      '1070 Emergencies = 1 D · 2 NG/NS · 1 of 3 Sim',
    ]);
    expect(readTaskList('Hoist, live: 3 semiannual').tasks).toMatchObject([
      { name: 'Hoist, live', span: 'half_year', counts: [{ modes: [], count: 3 }] },
    ]);
  });

  test.each([
    ['Task 1058', /no number/],
    ['Gunnery table 6', /no number/],
    ['Task 1058: 2 dya, 2 NG', /no mode/],
    [cells('1058|VMC approach|2|2'), /heading row/],
    [cells('1058|VMC approach||2'), /heading row/],
    [cells('Task|D', '1058|two'), /“two” under D/],
    [cells('Task|D', '1058|1.5'), /whole number/],
    [cells('Task|D', '|2'), /no task name/],
    [cells('Task|D', 'Total|40'), /total/],
    [cells('Task|Mode|Times', '1058|D, NG|2'), /not one mode/],
    ['1'.repeat(100_001), /100,000 characters/],
  ])('leaves a line out with its reason, case %#', (text, reason) => {
    expect(readTaskList(text)).toMatchObject({
      tasks: [],
      leftOut: [{ reason: expect.stringMatching(reason) }],
    });
  });

  test('names a repeated line, and a column of numbers that is no mode', () => {
    const { tasks, leftOut } = readTaskList(cells('Task|D|CBRN', '1058|2|1', '1058|3|'));
    expect(tasks).toMatchObject([{ counts: [{ count: 2 }] }]);
    expect(leftOut.map(({ text }) => text)).toEqual(['Column CBRN', '1058 3']);
  });
});

function paste(text, logbook) {
  const scope = { span: 'year', aircraftIds: [] };
  const made = { today, newId: () => crypto.randomUUID() };
  const records = taskListRecords(readTaskList(text).tasks, scope, logbook, made);
  const requirements = new Map(
    [...logbook.requirements, ...records.requirements.map(aRequirement)].map((each) => [
      each.id,
      each,
    ]),
  );
  return {
    ...logbook,
    tags: [...logbook.tags, ...records.tags.map(aTag)],
    requirements: [...requirements.values()],
  };
}

const career = aLogbook({
  profile: { birthMonth: 3 },
  aircraft: [hawk],
  requirements: [aRequirement()],
  flights: ['2019-01-01', today].map((date) => aFlight({ date, aircraftId: hawk.id })),
});

test('80 tasks are one line, two reminders and no choice in the tag picker', () => {
  const list = Array.from({ length: 80 }, (_, index) => `Task ${1000 + index}: 2 D, 1 NG`);
  const logbook = paste(list.join('\n'), career);
  const readiness = assessLogbook(logbook, today);

  expect(formatStatusCounts(readiness)).toBe('1 behind pace · 1 good');
  expect(readiness.taskList).toMatchObject({ tasks: { length: 80 }, required: 240, done: 0 });
  expect(
    planReminders(readiness, logbook).filter(({ requirementId }) => requirementId === 'tasks'),
  ).toMatchObject([
    { day: '2027-03-01', body: '80 tasks owed by 31 Mar' },
    { day: '2027-03-31', title: 'Task list: last day' },
  ]);
  expect(taskTagIds(logbook.requirements).size).toBe(80);
});

test('pasting a list again changes its numbers and adds nothing twice', () => {
  const logbook = paste('sling load: 3 D, 1 NG', paste('Sling load: 2 D', career));
  expect(logbook.tags).toHaveLength(1);
  expect(logbook.requirements.slice(1).map(({ minCount }) => minCount)).toEqual([3, 1]);
});

describe('ticking off tasks', () => {
  const logbook = paste('Sling load: 2 D, 2 NG\nSlope: 1 D\nILS: 2 H', career);
  const [{ id: tagId }] = logbook.tags;
  const flight = aFlight({ date: today, aircraftId: hawk.id, tenths: { night: 15, nvg: 15 } });
  const ticked = { ...flight, ...withTaskCount(flight, { tagId, mode: 'NG', count: 1 }) };

  test('offers only the modes that were flown', () => {
    expect(tickableTasks(flight, logbook, today)).toEqual([
      { tagId, name: 'Sling load', ticks: [{ mode: 'NG', count: 0, owed: 2 }] },
    ]);
  });

  test('does not count a saved flight twice while it is edited', () => {
    const saved = { ...logbook, flights: [ticked, ...logbook.flights] };
    expect(tickableTasks(ticked, saved, today)[0].ticks).toEqual([
      { mode: 'NG', count: 1, owed: 1 },
    ]);
    expect(assessLogbook(saved, today).taskList.done).toBe(1);
  });

  test('counts what another part of the sortie has ticked', () => {
    const other = { ...ticked, id: 'other part' };
    expect(tickableTasks(flight, logbook, today, [other])[0].ticks).toMatchObject([{ owed: 1 }]);
  });

  test.each([
    [today, 0],
    ['2027-01-05', 1],
  ])(
    'beside what was done before, a flight on %s leaves %i owed here and on the dashboard',
    (date, owed) => {
      const joined = paste('Sling load: 1 of 2 NG', { ...career, tags: logbook.tags });
      const done = { ...ticked, date };
      expect(tickableTasks(done, joined, today)[0].ticks).toMatchObject([{ owed }]);
      expect(assessLogbook({ ...joined, flights: [done] }, today).taskList.tasks).toMatchObject([
        { owed },
      ]);
    },
  );

  test('takes the tag off with its last count', () => {
    expect(withTaskCount(ticked, { tagId, mode: 'NG', count: 0 })).toEqual({
      tagIds: [],
      tagCounts: [],
    });
  });
});

test('a task is semiannual if its name or the heading above it says so', () => {
  const { tasks } = readTaskList(
    [
      'Hoist (semiannual): 1 NG',
      'Slope: 1 day',
      'SEMI-ANNUAL TASKS',
      'Sling load: 2 day',
      'Annual tasks',
      'Dust: 1 day',
    ].join('\n'),
  );
  expect(tasks.map(({ span }) => span)).toEqual(['half_year', null, 'half_year', null]);
});
