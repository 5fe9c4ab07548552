import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { zoneName } from '../../utils/carpoolTimes';
import Banner from '../ui/Banner';
import Text from '../ui/Text';

const OTHER_ORDER = { monthFirst: 'dayFirst', dayFirst: 'monthFirst' };

/** What to check before trusting a preview: its zone, its day order, its year and what failed. */
export default function ReadingNotes({
  preview,
  showsFailures,
  onShowFailures,
  onAnswer,
  onGiveLength,
}) {
  const { source, failed, dayOrder, year, needsLength, timeZone } = preview;
  const swapOrder = useAction(() => onAnswer({ dayOrder: OTHER_ORDER[dayOrder.order] }));
  const [first] = failed;

  return (
    <>
      <Text variant="supporting">{t('schedule.zone', { zone: zoneName(timeZone) })}</Text>
      {dayOrder && (
        <Banner
          tone="info"
          icon="calendar-outline"
          message={t(`schedule.dayOrder.${dayOrder.order}`)}
          action={
            dayOrder.assumed && {
              label: t(`schedule.otherDayOrder.${dayOrder.order}`),
              busy: swapOrder.busy,
              onPress: swapOrder.run,
            }
          }
        />
      )}
      {Boolean(year) && <Text variant="supporting">{t('schedule.year', { year })}</Text>}
      {needsLength && (
        <Banner
          icon="time-outline"
          message={t('schedule.someHaveNoEnd')}
          action={{ label: t('schedule.giveLength'), onPress: onGiveLength }}
        />
      )}
      {first && (
        <Banner
          title={t('schedule.failedCount', { count: failed.length })}
          message={
            !showsFailures &&
            `${t(`schedule.position.${source}`, { row: first.row })}: ${first.reason}`
          }
          action={
            !showsFailures &&
            failed.length > 1 && {
              label: t('schedule.failedMore', { count: failed.length - 1 }),
              onPress: onShowFailures,
            }
          }
        />
      )}
    </>
  );
}
