import { followSaved, isSameDraft } from '@/shell/forms/followSaved';

const follow = (seen, typed, saved, compare = {}) => followSaved({ seen, typed }, saved, compare);
const part = (id, duty = 'PI', seat = 'left') => ({ id, duty, seat });

test('untouched fields follow, at any depth, and typed ones stay', () => {
  const followed = follow(
    { notes: '', hours: { day: '1.3', night: '' } },
    { notes: 'Dust', hours: { day: '1.3', night: '0.5' } },
    { notes: '', hours: { day: '4.0', night: '' } },
  );
  expect(followed.typed).toEqual({ notes: 'Dust', hours: { day: '4.0', night: '0.5' } });
});

test('a field that both changed keeps what was typed, and what was seen before', () => {
  expect(
    follow({ day: '1.3', tail: 'A' }, { day: '2', tail: 'A' }, { day: '4.0', tail: 'B' }),
  ).toEqual({
    seen: { day: '1.3', tail: 'B' },
    typed: { day: '2', tail: 'B' },
  });
});

test('tags merge as a set, in any order', () => {
  const followed = follow({ tags: ['a', 'b'] }, { tags: ['b', 'c'] }, { tags: ['a', 'd'] });
  expect(followed.typed.tags).toEqual(['c', 'd']);
  expect(isSameDraft({ tags: ['a', 'b'] }, { tags: ['b', 'a'] }, {})).toBe(true);
});

test('parts are matched by id as they are added, changed and removed on either side', () => {
  const followed = follow(
    { parts: [part('1'), part('2'), part('3')] },
    { parts: [part('2', 'PC'), part('3'), part('mine')] },
    { parts: [part('1'), part('2', 'PI', 'right'), part('theirs')] },
  );
  expect(followed.typed.parts).toEqual([part('2', 'PC', 'right'), part('mine'), part('theirs')]);
});

test('a part that the pilot changed stays when another device removes it', () => {
  const typed = { parts: [part('1'), part('2', 'PC')] };
  expect(follow({ parts: [part('1'), part('2')] }, typed, { parts: [part('1')] }).typed).toEqual(
    typed,
  );
});

test('a value with its own comparison follows whole, unless its substance was changed', () => {
  const compare = { hours: (a, b) => a.total === b.total };
  const hours = (mode, total) => ({ hours: { mode, total } });
  const typedAfter = (typed) => follow(hours('day', 1), typed, hours('day', 4), compare).typed;
  expect(typedAfter(hours('slices', 1))).toEqual(hours('day', 4));
  expect(typedAfter(hours('slices', 2))).toEqual(hours('slices', 2));
});
