import { legInput } from '@family/common/carpoolInputs';
import { DAY, toIso } from '@family/common/time';
import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { parse } from 'date-fns/parse';
import { saveLeg } from '../../api/carpools';
import { useForm } from '../../hooks/useForm';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { formatInZone, zoneName } from '../../utils/carpoolTimes';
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
  const write = (time, pattern) => formatInZone(time, pattern, timeZone);
  const form = useForm({
    schema: legInput,
    initial: {
      direction: leg?.direction ?? 'to',
      date: write(leg?.windowStart ?? now + DAY, 'yyyy-MM-dd'),
      windowStart: leg ? write(leg.windowStart, 'HH:mm') : '15:00',
      windowEnd: leg ? write(leg.windowEnd, 'HH:mm') : '15:30',
    },
    prepare: (values) => toWindow(values, timeZone),
    async onSubmit(input, values) {
      await saveLeg(id, leg?.id, toWindow(values, timeZone));
      onSaved();
    },
  });

  return (
    <Card>
      <Segmented
        label={t('legs.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`legs.directions.${value}`) }))}
        value={form.values.direction}
        onChange={(direction) => form.set('direction', direction)}
      />
      <DateTimeField mode="date" label={t('legs.date')} {...form.field('date')} />
      <DateTimeField mode="time" label={t('legs.starts')} {...form.field('windowStart')} />
      <DateTimeField mode="time" label={t('legs.ends')} {...form.field('windowEnd')} />
      <Text variant="supporting">{t('schedule.zone', { zone: zoneName(timeZone) })}</Text>
      {Boolean(leg?.driverName) && (
        <Banner message={t('legs.newTimeReleases', { name: leg.driverName })} />
      )}
      <ErrorBanner error={form.error} />
      <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </Card>
  );
}

function toWindow({ direction, date, windowStart, windowEnd }, timeZone) {
  const [start, end] = [windowStart, windowEnd].map((time) =>
    parse(`${date} ${time}`, 'yyyy-MM-dd HH:mm', 0, { in: tz(timeZone) }),
  );
  if (Number.isNaN(start - end)) throw new Error(t('legs.timesNeeded'));
  // A late ride may end after midnight.
  const endsNextDay = start - end > DAY / 2;
  return {
    direction,
    windowStart: toIso(+start),
    windowEnd: toIso(+(endsNextDay ? addDays(end, 1) : end)),
  };
}
