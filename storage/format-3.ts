/** The step from format 2 to 3. */
export const FORMAT_3 = `
  ALTER TABLE tasks ADD COLUMN putOff TEXT CHECK (json_type(putOff) = 'object');
  ALTER TABLE tasks ADD COLUMN repeat TEXT CHECK (json_type(repeat) = 'object');
  ALTER TABLE tasks ADD COLUMN seriesId TEXT;
  ALTER TABLE tasks ADD COLUMN followsId TEXT;
  ALTER TABLE tasks ADD COLUMN addedAt INTEGER;
  CREATE INDEX tasks_by_series ON tasks (seriesId) WHERE seriesId IS NOT NULL;
`;
