import { formatDate } from './format';

test('a date shows its year by the locale’s own calendar', () => {
  const persian = { tag: 'fa-IR', uses24Hours: null, firstWeekday: 6 };
  // The Persian year 1406 starts on 21 March 2027.
  expect(formatDate(persian, '2027-03-25', 'short', '2027-03-10')).toContain('۱۴۰۶');
  expect(formatDate(persian, '2026-12-25', 'short', '2027-03-10')).not.toContain('۱۴۰۵');
});
