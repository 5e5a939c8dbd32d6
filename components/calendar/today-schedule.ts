import { useMinutesInto, useSchedule } from '@/context/schedule';
import { useCalendarDate, useToday } from '@/context/session';
import {
  bookedMinutes,
  type CalendarEvent,
  eventsOf,
  nextEvent,
} from '@/planner/calendar/calendar';
import type { CalendarDate } from '@/planner/day/day';
import { formatDuration } from '@/planner/text/format';

type TodaySchedule = {
  date: CalendarDate;
  /** Midnight has passed, and the planner's day has not yet turned. */
  lateAtNight: boolean;
  schedule: ReturnType<typeof useSchedule>;
  /** False with no calendar to show. */
  shown: boolean;
  next: CalendarEvent | undefined;
  ended: CalendarEvent[];
  bookedWords: string | null;
};

/** The schedule of the calendar's date, as it stands at this minute. */
export function useTodaySchedule(): TodaySchedule {
  const date = useCalendarDate();
  const lateAtNight = useToday() !== date;
  const schedule = useSchedule(date);
  const now = useMinutesInto(date) ?? 0;
  const booked = bookedMinutes(schedule);
  return {
    date,
    lateAtNight,
    schedule,
    shown: schedule.note !== null || eventsOf(schedule).length > 0,
    next: nextEvent(schedule, now),
    ended: schedule.timed.filter(({ to }) => to <= now).map(({ event }) => event),
    bookedWords: booked > 0 ? `${formatDuration(booked)} booked` : null,
  };
}
