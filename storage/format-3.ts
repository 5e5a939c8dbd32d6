/** The step from format 2 to 3. */
export const FORMAT_3 = `
  ALTER TABLE tasks ADD COLUMN putOff TEXT CHECK (json_type(putOff) = 'object');
  ALTER TABLE tasks ADD COLUMN repeat TEXT CHECK (json_type(repeat) = 'object');
  ALTER TABLE tasks ADD COLUMN seriesId TEXT;
  ALTER TABLE tasks ADD COLUMN followsId TEXT;
  ALTER TABLE tasks ADD COLUMN addedAt INTEGER;
  CREATE INDEX tasks_by_series ON tasks (seriesId) WHERE seriesId IS NOT NULL;

  -- The list has been read since it was switched on, so a task that appears in it was just added.
  ALTER TABLE task_lists ADD COLUMN caughtUp INTEGER NOT NULL DEFAULT 0 CHECK (caughtUp IN (0, 1));
  UPDATE task_lists SET caughtUp = enabled WHERE source <> 'local';

  -- A hash of the source's last answer, for as long as what is stored here is exactly that.
  ALTER TABLE task_lists ADD COLUMN digest TEXT;
  ALTER TABLE calendar_sources ADD COLUMN digest TEXT;

  CREATE TRIGGER switched_lists_fall_behind AFTER UPDATE OF enabled ON task_lists
  WHEN NEW.enabled <> OLD.enabled
  BEGIN UPDATE task_lists SET caughtUp = 0, digest = NULL WHERE id = NEW.id; END;

  CREATE TRIGGER changed_tasks_void_the_digest AFTER UPDATE ON tasks WHEN OLD.source <> 'local'
  BEGIN UPDATE task_lists SET digest = NULL WHERE id = OLD.listId AND digest IS NOT NULL; END;

  -- A date or a tick can wait for the user's word too.
  ALTER TABLE lost_text ADD COLUMN due TEXT;
  ALTER TABLE lost_text ADD COLUMN done INTEGER NOT NULL DEFAULT 0 CHECK (done IN (0, 1));

  CREATE INDEX kept_copies ON tasks (origin ->> 'source') WHERE origin IS NOT NULL;
  UPDATE tasks SET origin = json_set(origin, '$.updatedAt', localUpdatedAt) WHERE origin IS NOT NULL;
  -- An unsent task from a backup may have been sent by the device that saved it. One left by an
  -- unlink cannot have been, and is told apart by having all four of its fields in editedAt.
  UPDATE tasks SET origin = json_set(origin, '$.maybeSent',
    json_object('titles', json_array(title), 'namesakes', json_array()))
  WHERE json_type(origin, '$.externalId') = 'null' AND (SELECT count(*) FROM json_each(editedAt)) < 4;
`;
