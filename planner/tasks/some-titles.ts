import { formatCount } from '../text/format';
import { quoted } from './task';

const MOST_NAMED = 10;

/** “Order ink”, “Call the bank” and 12 more */
export function someTitles(titles: readonly string[]): string {
  const names = titles.slice(0, MOST_NAMED).map((title) => quoted({ title }));
  const others = titles.length - names.length;
  const last = others > 0 ? `${formatCount(others)} more` : names.pop();
  return [names.join(', '), last].filter(Boolean).join(' and ');
}
