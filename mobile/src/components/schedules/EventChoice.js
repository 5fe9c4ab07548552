import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { formatInZone } from '../../utils/carpoolTimes';
import Card from '../ui/Card';
import CheckRow from '../ui/CheckRow';

/** The times have the weekday and year, so that a misread date stands out. */
function describe({ title, location, start, end, arriveBy }, timeZone) {
  const write = (time, pattern) => formatInZone(time, pattern, timeZone);
  const endPattern = write(start, 'P') === write(end, 'P') ? 'p' : 'EEE, MMM d, p';
  const span = `${write(start, 'EEE, MMM d, yyyy · p')} – ${write(end, endPattern)}`;
  const times = arriveBy ? t('schedule.thereBy', { span, time: write(arriveBy, 'p') }) : span;
  return { title, times, location };
}

function linesOfChange({ before, after, restores }, timeZone) {
  const was = describe(before, timeZone);
  if (!after) return [was.times, t('schedule.cancels')];
  const now = describe(after, timeZone);
  const changed = ['title', 'times', 'location'].filter((part) => was[part] !== now[part]);
  const write = (version) =>
    changed.map((part) => version[part] || t('schedule.noLocation')).join(' · ');
  return [
    !changed.includes('times') && was.times,
    changed.length > 0 && t('schedule.beforeAndAfter', { before: write(was), after: write(now) }),
    restores ? t('schedule.restores') : changed.length === 0 && t('schedule.newPoint'),
  ];
}

/** A new event or a change to a stored one. `choice` is "apply", "addInstead" or nothing. */
function EventChoice({ item, timeZone, isOver, saysNew, choice, onChange }) {
  const { kind = saysNew && 'new', before, after, doubt } = item;
  const { title, times, location } = describe(before ?? item, timeZone);
  const lines = before ? linesOfChange(item, timeZone) : [times, location];
  const mayBeAnother = after && after.start !== before.start && choice !== 'apply';
  return (
    <Card style={styles.card}>
      <CheckRow
        label={kind ? t(`schedule.kinds.${kind}`, { title }) : title}
        hint={[...lines, doubt, isOver && t('schedule.over')].filter(Boolean).join('\n')}
        checked={choice === 'apply'}
        onChange={(isTicked) => onChange(item, isTicked && 'apply')}
      />
      {mayBeAnother && (
        <CheckRow
          label={t('schedule.addInstead')}
          checked={choice === 'addInstead'}
          onChange={(isTicked) => onChange(item, isTicked && 'addInstead')}
        />
      )}
    </Card>
  );
}

// One tick redraws one row, however long the season.
export default memo(EventChoice);

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
});
