import { useState } from 'react';
import { daysFrom, daysTaken, monthAfter } from '../../../../domain/days';
import { DAY, venueDay } from '../../../../domain/time';
import { useAction } from '../../../hooks/useAction';
import { useLive } from '../../../hooks/useLive';
import { useMe } from '../../../hooks/useMe';
import { getDeviceTimeZone } from '../../../i18n/locale';
import { bookingsDuring, setDaysBlocked } from '../../../services/api/providerSettings';

export type CalendarState = ReturnType<typeof useCalendar>;

const monthOf = (day: string) => day.slice(0, 7);

/** The month on show with its bookings, and the run of days that is chosen. */
export function useCalendar(blockedDays: string[]) {
  const today = venueDay(Date.now(), getDeviceTimeZone());
  const [month, setMonth] = useState(monthOf(today));
  const [{ first, last }, setChosen] = useState({ first: today, last: today });
  /** Whether the next tap ends a run rather than choosing a single day. */
  const [extending, setExtending] = useState(false);

  const [start, end] = [`${month}-01`, `${monthAfter(month)}-01`];
  // A day more on each side holds the month and the chosen days in every time zone.
  const bookings = useLive(
    bookingsDuring(useMe().id, {
      startAt: Math.min(Date.parse(start), Date.parse(first)) - DAY,
      endAt: Math.max(Date.parse(end), Date.parse(last) + DAY) + DAY,
    }),
  );
  const days = daysFrom(start, end).slice(0, -1);
  const chosen = daysFrom(first, last);
  const changeable = chosen.filter(day => day >= today);
  const allBlocked = changeable.length > 0 && changeable.every(day => blockedDays.includes(day));

  function choose(day: string) {
    const other = extending ? first : day;
    setChosen(day < other ? { first: day, last: other } : { first: other, last: day });
    setExtending(false);
  }

  function turnMonth(by: number) {
    const next = monthAfter(month, by);
    setMonth(next);
    if (!extending) choose(next === monthOf(today) ? today : `${next}-01`);
  }

  return {
    today,
    month,
    days,
    turnMonth,
    first,
    last,
    choose,
    extending,
    toggleExtending: () => setExtending(!extending),
    bookings,
    bookedDays: new Set(bookings.data?.flatMap(({ event }) => daysTaken(event, days))),
    chosenBookings: bookings.data?.filter(({ event }) => daysTaken(event, chosen).length > 0),
    blockedDays,
    changeable,
    allBlocked,
    toggleBlocked: useAction(() => setDaysBlocked({ days: changeable, blocked: !allBlocked })),
  };
}
