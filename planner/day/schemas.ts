import * as v from 'valibot';

import { utcMidnight } from './day';

export const DATE_SCHEMA = v.pipe(
  v.string(),
  v.check(
    (date) => utcMidnight(date).toJSON()?.slice(0, 10) === date,
    'Expected a date as YYYY-MM-DD',
  ),
);

export const INSTANT_SCHEMA = v.pipe(
  v.number(),
  v.integer('Expected whole milliseconds'),
  v.minValue(-8.64e15),
  v.maxValue(8.64e15),
);
