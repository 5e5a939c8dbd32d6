import { LINES, SIX } from '@/test/seed';
import { task } from '@/test/tasks';

import { MINUTE } from '../day/day';
import { draftsForDate } from '../day/new-day';
import { applyAction, BLANK_DRAFT, pickedIds, resume } from './check-in';

const WRITTEN = { ...BLANK_DRAFT, ...LINES };
const after = (draft, ...actions) =>
  actions.reduce((current, action) => applyAction(current, action).draft, draft);
const pick = (title, fields) => ({ kind: 'pick', task: task(title, fields) });

test('repeated answers are valid', () => {
  const same = { ...BLANK_DRAFT, grateful1: 'Tea', grateful2: 'Tea', grateful3: 'Tea' };
  expect(after(same, { kind: 'next', from: 1 }).step).toBe(2);
});

test('a second tap on Next or Back does nothing', () => {
  const next = { kind: 'next', from: 1 };
  const back = { kind: 'back', from: 3 };
  expect(after(WRITTEN, next, next).step).toBe(2);
  expect(after({ ...WRITTEN, step: 3 }, back, back).step).toBe(2);
});

test('a pick takes the first free slot, and unpicking frees that slot alone', () => {
  const full = after(WRITTEN, ...SIX.slice(0, 4).map((title) => pick(title)));
  expect(applyAction(full, pick(SIX[4]))).toEqual({
    draft: full,
    refusal: expect.stringMatching('Deselect'),
  });
  const swapped = after(full, { kind: 'unpick', id: SIX[1] }, pick(SIX[5]));
  expect(pickedIds(swapped)).toEqual([SIX[0], SIX[5], SIX[2], SIX[3]]);
});

test('a done, deleted, hidden or already picked task cannot be picked', () => {
  const refused = [
    pick('a', { done: true }),
    pick('b', { deleted: true }),
    pick('c', { hidden: true }),
  ];
  expect(pickedIds(after(WRITTEN, ...refused, pick('d'), pick('d')))).toEqual(['d']);
});

test('a draft resumes at an earlier step that is no longer valid', () => {
  expect(resume({ ...WRITTEN, step: 3, excitement: ' ' }).step).toBe(2);
  expect(resume({ ...WRITTEN, step: 1 }).step).toBe(1);
});

describe('when the date changes', () => {
  const [OLD, NEW] = ['2027-03-10', '2027-03-11'];
  const draft = { ...after(WRITTEN, pick('a')), step: 3, editedAt: 0 };

  test('a fresh draft moves on, step and picks included', () => {
    expect(draftsForDate({ [OLD]: draft }, [], NEW, () => 30 * MINUTE).drafts[NEW]).toEqual(draft);
  });

  test('an older draft stays with its date', () => {
    expect(draftsForDate({ [OLD]: draft }, [], NEW, () => 31 * MINUTE).drafts).toEqual({
      [OLD]: draft,
      [NEW]: BLANK_DRAFT,
    });
  });

  test('it stays if the new date has content', () => {
    const own = { ...BLANK_DRAFT, grateful1: 'Already here' };
    const entries = [{ date: NEW, complete: false, draft: own }];
    expect(draftsForDate({ [OLD]: draft }, entries, NEW, () => 0).drafts).toEqual({
      [OLD]: draft,
      [NEW]: own,
    });
  });

  test('a draft left beside its complete entry goes nowhere', () => {
    const entries = [{ date: OLD, complete: true, draft }];
    expect(draftsForDate({ [OLD]: draft }, entries, NEW, () => 0).drafts).toEqual({
      [NEW]: BLANK_DRAFT,
    });
  });
});
