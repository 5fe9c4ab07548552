import { eventInput, newEventInput } from '@family/common/eventInputs';
import { DAY, MINUTE, toIso } from '@family/common/time';
import { useState } from 'react';
import { saveEvent } from '../api/events';
import { t } from '../i18n';
import { newId } from '../utils/newId';
import { fromTyped, toTyped, typedDate } from '../utils/typedTimes';
import { useForm } from './useForm';

const USUAL_SEASON_MS = 12 * 7 * DAY;

/** The form of a new event, or of `event`. Its `arriveBy` is typed as minutes before the start. */
export function useEventForm(carpool, event, onSaved) {
  const [{ id, now }] = useState(() => ({ id: newId(), now: Date.now() }));

  function prepare(typed) {
    const [start, end] = fromTyped(typed, carpool.timeZone, event && [event.start, event.end]);
    const { title, location, reason, weekdays, repeat: until } = typed;
    const fields = {
      title,
      location,
      start,
      end,
      arriveBy: arrivalTime(start, typed.arriveBy.trim()),
    };
    if (event) return { ...fields, reason };
    return { ...fields, id, repeat: weekdays.length > 0 ? { weekdays, until } : null };
  }

  return useForm({
    schema: event ? eventInput : newEventInput,
    initial: event ? valuesOf(event, carpool) : usualValues(carpool, now),
    prepare,
    onSubmit: async (_, typed) => onSaved(await saveEvent(carpool.id, event?.id, prepare(typed))),
  });
}

function arrivalTime(start, minutes) {
  if (!minutes) return null;
  if (!/^\d{1,4}$/.test(minutes)) throw new Error(t('eventForm.minutesNeeded'));
  return toIso(Date.parse(start) - minutes * MINUTE);
}

function valuesOf({ title, location, start, end, arriveBy }, { timeZone }) {
  const minutesEarly = arriveBy
    ? `${Math.round((Date.parse(start) - Date.parse(arriveBy)) / MINUTE)}`
    : '';
  return {
    title,
    location,
    ...toTyped([start, end], timeZone),
    arriveBy: minutesEarly,
    reason: '',
  };
}

function usualValues({ name, kind, timeZone }, now) {
  return {
    title: kind === 'season' ? t('eventForm.usualTitle') : name,
    location: '',
    date: typedDate(now + DAY, timeZone),
    start: '17:00',
    end: '18:30',
    arriveBy: '',
    weekdays: [],
    repeat: typedDate(now + USUAL_SEASON_MS, timeZone),
  };
}
