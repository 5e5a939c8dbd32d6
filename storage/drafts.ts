import * as v from 'valibot';

import { BLANK_DRAFT, type Draft } from '@/planner/check-in/check-in';
import { SLOTS } from '@/planner/check-in/focus';
import type { Drafts } from '@/planner/day/new-day';
import { TASK_FIELDS } from '@/planner/tasks/fields';
import { MY_LIST } from '@/planner/tasks/lists';
import { fitsInDraft, MAX_LINES } from '@/planner/tasks/pasted-list';

import type { KeyValues } from './key-values';

// All dates share one key, so that a draft moves to a new date in a single write.
const KEY = 'drafts';

// Each part falls back alone: a damaged pick must not cost the words beside it.
const TEXT = v.fallback(v.string(), '');
const PICK = v.fallback(v.nullable(v.object({ id: v.string(), title: TEXT })), null);
const NEW_TASK = v.object({
  title: v.string(),
  notes: v.nullable(v.string()),
  done: v.boolean(),
  due: v.optional(TASK_FIELDS.due.schema),
  repeat: v.optional(TASK_FIELDS.repeat.schema),
  putOff: v.optional(TASK_FIELDS.putOff.schema),
});
const LIST = v.object({
  id: v.string(),
  source: v.picklist(['local', 'apple', 'google']),
  name: v.string(),
});
const ADDITION = v.object({
  id: v.string(),
  text: TEXT,
  tasks: v.array(NEW_TASK),
  list: v.fallback(LIST, MY_LIST),
});
const BATCH = v.object({ id: v.string(), count: v.pipe(v.number(), v.maxValue(MAX_LINES)) });
const DRAFT = v.fallback(
  v.object({
    step: v.fallback(v.picklist([1, 2, 3]), 1),
    grateful1: TEXT,
    grateful2: TEXT,
    grateful3: TEXT,
    excitement: TEXT,
    picks: v.fallback(v.pipe(v.array(PICK), v.length(SLOTS.length)), BLANK_DRAFT.picks),
    newTask: TEXT,
    adding: v.fallback(v.array(ADDITION), []),
    added: v.fallback(v.array(BATCH), []),
    editedAt: v.fallback(v.number(), 0),
  }),
  BLANK_DRAFT,
);

export function parseDraft(stored: unknown): Draft {
  return v.parse(DRAFT, stored);
}

export function loadDrafts(values: KeyValues): Promise<Drafts> {
  return values.load(KEY, v.fallback(v.record(v.pipe(v.string(), v.isoDate()), DRAFT), {}));
}

export function storable(drafts: Drafts): Drafts {
  return Object.fromEntries(
    Object.entries(drafts).map(([date, draft]) => [
      date,
      {
        ...draft,
        newTask: fitsInDraft(draft.newTask) ? draft.newTask : '',
        adding: draft.adding.filter(({ text }) => fitsInDraft(text)),
      },
    ]),
  );
}

export function saveDrafts(values: KeyValues, drafts: Drafts): Promise<void> {
  return values.save(KEY, storable(drafts));
}
