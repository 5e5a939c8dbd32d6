// These build SQL from column names written in this folder. Values are always bound.

/** Arguments for json_object that copy columns under their own names. */
export function columns(table: string, names: string): string {
  return names
    .split(' ')
    .map((name) => `'${name}', ${table}.${name}`)
    .join(', ');
}

/** The json_object argument for a condition, as a real boolean. */
export function flag(name: string, condition: string): string {
  return `'${name}', json(iif(${condition}, 'true', 'false'))`;
}

/** The members of a bound JSON array, for `IN`. */
export const EACH = '(SELECT value FROM json_each(?))';
