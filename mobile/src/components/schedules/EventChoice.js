import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { formatInZone } from '../../utils/carpoolTimes';
import Card from '../ui/Card';
import CheckRow from '../ui/CheckRow';

/** With the weekday and year, so that a misread date stands out. */
function describeTimes({ start, end }, timeZone) {
  const write = (time, pattern) => formatInZone(time, pattern, timeZone);
  const endPattern = write(start, 'P') === write(end, 'P') ? 'p' : 'EEE, MMM d, p';
  return `${write(start, 'EEE, MMM d, yyyy · p')} – ${write(end, endPattern)}`;
}

function EventChoice({ event, timeZone, isOver, checked, onChange }) {
  const details = [describeTimes(event, timeZone), event.location, isOver && t('schedule.over')];
  return (
    <Card style={styles.card}>
      <CheckRow
        label={event.title}
        hint={details.filter(Boolean).join('\n')}
        checked={checked}
        onChange={(isTicked) => onChange(event, isTicked)}
      />
    </Card>
  );
}

// One tick redraws one row, however long the season.
export default memo(EventChoice);

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
});
