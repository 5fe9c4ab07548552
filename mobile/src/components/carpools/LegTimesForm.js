import { legInput } from '@family/common/carpoolInputs';
import { DAY } from '@family/common/time';
import { useState } from 'react';
import { saveLeg } from '../../api/events';
import { useForm } from '../../hooks/useForm';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { zoneName } from '../../utils/carpoolTimes';
import { newId } from '../../utils/newId';
import { fromTyped, toTyped, typedDate } from '../../utils/typedTimes';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Card from '../ui/Card';
import DateTimeField from '../ui/DateTimeField';
import ErrorBanner from '../ui/ErrorBanner';
import Segmented from '../ui/Segmented';
import Text from '../ui/Text';

const DIRECTIONS = ['to', 'from'];

export default function LegTimesForm({ carpool: { id, timeZone }, leg, onSaved }) {
  const now = useNow();
  const [newLegId] = useState(newId);
  const saved = leg && [leg.windowStart, leg.windowEnd];
  const { date, start, end } = saved
    ? toTyped(saved, timeZone)
    : { date: typedDate(now + DAY, timeZone), start: '15:00', end: '15:30' };

  function prepare(typed) {
    const span = { date: typed.date, start: typed.windowStart, end: typed.windowEnd };
    const [windowStart, windowEnd] = fromTyped(span, timeZone, saved);
    return { id: leg?.id ?? newLegId, direction: typed.direction, windowStart, windowEnd };
  }

  const form = useForm({
    schema: legInput,
    initial: { direction: leg?.direction ?? 'to', date, windowStart: start, windowEnd: end },
    prepare,
    async onSubmit(_, typed) {
      await saveLeg(id, leg?.id, prepare(typed));
      onSaved();
    },
  });

  return (
    <Card>
      <Segmented
        label={t('rideForm.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`legs.directions.${value}`) }))}
        value={form.values.direction}
        onChange={(direction) => form.set('direction', direction)}
      />
      <DateTimeField mode="date" label={t('eventForm.date')} {...form.field('date')} />
      <DateTimeField mode="time" label={t('eventForm.starts')} {...form.field('windowStart')} />
      <DateTimeField mode="time" label={t('eventForm.ends')} {...form.field('windowEnd')} />
      <Text variant="supporting">{t('schedule.zone', { zone: zoneName(timeZone) })}</Text>
      {Boolean(leg?.driverName) && (
        <Banner message={t('rideForm.changeReleases', { name: leg.driverName })} />
      )}
      <ErrorBanner error={form.error} />
      <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </Card>
  );
}
