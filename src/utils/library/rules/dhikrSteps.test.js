import { sessionProgress, stepsOf } from './dhikrSteps';
import { quotationOf } from './library';

const COMPOUND = {
  id: 'a',
  section: 'fortress',
  body: 'one\ntwo three',
  marks: { body: [{ kind: 'saying', start: 8, end: 13 }] },
  repeat: 3,
  steps: [
    { key: 7, start: 0, end: 3, repeat: 3 },
    { key: 9, start: 4, end: 13, repeat: 1 },
  ],
};

test("a step has its own words, marks and count, and the first keeps the item's id", () => {
  expect(stepsOf(COMPOUND)).toEqual([
    { id: 'a', text: 'one', marks: [], repeat: 3 },
    { id: 'a:9', text: 'two three', marks: [{ kind: 'saying', start: 4, end: 9 }], repeat: 1 },
  ]);
});

test('a copy says how often each step is said', () => {
  expect(quotationOf(COMPOUND, 'source', (count) => `${count} times`)).toBe('one (3 times)\ntwo three\n\nsource');
});

test('a session resumes at its first item with a step to go, and at the top when new or complete', () => {
  const items = [{ id: 'note', repeat: null }, { id: 'b', repeat: 1 }, COMPOUND].map(stepsOf);
  expect(sessionProgress(items, { other: 5 })).toEqual({ done: 0, total: 2, isBegun: false, resumeAt: 0 });
  expect(sessionProgress(items, { b: 1, a: 3 })).toEqual({ done: 1, total: 2, isBegun: true, resumeAt: 2 });
  expect(sessionProgress(items, { b: 9, a: 3, 'a:9': 1 })).toEqual({ done: 2, total: 2, isBegun: true, resumeAt: 0 });
});
