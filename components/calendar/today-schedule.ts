import { useMinutesInto, useSchedule } from '@/context/schedule';
import { useCalendarDate, useToday } from '@/context/session';
import { nextEvent } from '@/planner/calendar/calendar';
import type { CalendarDate } from '@/planner/day/day';

type TodaySchedule = {
  date: CalendarDate;
  /** Midnight has passed, and the planner's day has not yet turned. */
  lateAtNight: boolean;
  schedule: ReturnType<typeof useSchedule>;
  next: ReturnType<typeof nextEvent>;
};

/** The schedule of the calendar's date, and the event that comes next in it. */
export function useTodaySchedule(): TodaySchedule {
  const date = useCalendarDate();
  const lateAtNight = useToday() !== date;
  const schedule = useSchedule(date);
  return { date, lateAtNight, schedule, next: nextEvent(schedule, useMinutesInto(date) ?? 0) };
}
