import { addDays, type DayMoment, plannerDay, wallClock, weekdayOf } from './day';

/**
 * The weekday, from 0 for Sunday, whose reminder a finished check-in makes needless. Null once
 * that reminder's time has passed, since the next one on that weekday is wanted.
 */
export function silentWeekday(time: string, moment: DayMoment): number | null {
  const minutes = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  // A time before the day starts falls on the calendar's next date.
  const date = addDays(plannerDay(moment), minutes < moment.dayStartHour * 60 ? 1 : 0);
  const wall = wallClock(moment);
  const ahead = date > wall.date || (date === wall.date && minutes >= wall.minutes);
  return ahead ? weekdayOf(date) : null;
}
