import { useRef } from 'react';
import { useEventForm } from '../../hooks/useEventForm';
import { t } from '../../i18n';
import { zoneName } from '../../utils/carpoolTimes';
import { endAfterMove } from '../../utils/typedTimes';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Card from '../ui/Card';
import DateTimeField from '../ui/DateTimeField';
import ErrorBanner from '../ui/ErrorBanner';
import Field from '../ui/Field';
import FieldError from '../ui/FieldError';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';
import WeekdayPicker from './WeekdayPicker';

export default function EventForm({ carpool, event, hasDriver, onSaved }) {
  const form = useEventForm(carpool, event, onSaved);
  const { destination, timeZone } = carpool;
  const repeats = form.values.weekdays?.length > 0;
  // A browser's time field is empty while it is half typed.
  const lastStart = useRef();

  function moveStart(start) {
    lastStart.current = form.values.start || lastStart.current;
    form.set('end', endAfterMove({ start: lastStart.current, end: form.values.end }, start));
    form.set('start', start);
  }

  return (
    <>
      <Card>
        <Field label={t('eventForm.title')} {...form.field('title')} />
        <Field
          label={t('eventForm.location')}
          hint={destination ? t('eventForm.locationHint', { name: destination.name }) : undefined}
          {...form.field('location')}
        />
        <DateTimeField
          mode="date"
          label={t(repeats ? 'eventForm.firstDate' : 'eventForm.date')}
          {...form.field('date')}
        />
        <DateTimeField
          mode="time"
          label={t('eventForm.starts')}
          {...form.field('start')}
          onChangeText={moveStart}
        />
        <DateTimeField mode="time" label={t('eventForm.ends')} {...form.field('end')} />
        <Field
          label={t('eventForm.minutesEarly')}
          inputMode="numeric"
          {...form.field('arriveBy')}
        />
        <Text variant="supporting">{t('schedule.zone', { zone: zoneName(timeZone) })}</Text>
      </Card>
      {event ? (
        <Field
          label={t('eventForm.reason')}
          hint={t('eventForm.reasonHint')}
          {...form.field('reason')}
        />
      ) : (
        <>
          <SectionLabel>{t('eventForm.repeat')}</SectionLabel>
          <WeekdayPicker
            label={t('eventForm.repeat')}
            value={form.values.weekdays}
            onChange={(weekdays) => form.set('weekdays', weekdays)}
          />
          {repeats && (
            <DateTimeField mode="date" label={t('eventForm.until')} {...form.field('repeat')} />
          )}
        </>
      )}
      {hasDriver && <Banner tone="info" message={t('eventForm.driversAreAsked')} />}
      <ErrorBanner error={form.error} />
      {Object.values(form.errors).some(Boolean) && <FieldError message={t('eventForm.seeAbove')} />}
      <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
}
