import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { isStillOn } from '../../utils/carpoolEntries';
import { formatCarpoolDay, formatInZone } from '../../utils/carpoolTimes';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionLabel from '../ui/SectionLabel';
import CancelledEvent from './CancelledEvent';
import LegRow from './LegRow';

/** An event with its ride there and its ride home, under its day's name if it is that day's first. */
function Entry({ entry, previousAt, carpool, now, pendingIds, tickedIds, ...handlers }) {
  const { family, isGuardian } = useSession();
  const { event, legs } = entry;
  const { timeZone } = carpool;
  const day = formatCarpoolDay(entry.at, timeZone);
  const organizes = isGuardian && carpool.organizerFamilyId === family.id;
  const isComing = legs.some((leg) => Date.parse(leg.windowEnd) > now);
  const opens = organizes || (isGuardian && legs.some((leg) => isStillOn(leg, now)));

  return (
    <View testID={`entry-${entry.id}`} style={styles.stack}>
      {(!previousAt || day !== formatCarpoolDay(previousAt, timeZone)) && (
        <SectionLabel>{day}</SectionLabel>
      )}
      {event?.cancelled ? (
        <CancelledEvent
          event={event}
          timeZone={timeZone}
          onRestore={organizes && isComing ? () => handlers.onAction(event, 'restore') : undefined}
        />
      ) : (
        <RowGroup>
          {event && (
            <Row
              icon="calendar"
              title={event.title}
              subtitle={whenAndWhere(event, timeZone)}
              onPress={opens ? () => handlers.onOpen(event.id) : undefined}
            />
          )}
          {legs.map((leg) => (
            <LegRow
              key={leg.id}
              leg={leg}
              now={now}
              timeZone={timeZone}
              isPending={pendingIds.includes(leg.id)}
              isTicked={tickedIds.includes(leg.id)}
              {...handlers}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

function whenAndWhere({ start, end, arriveBy, location, destination }, timeZone) {
  const time = (moment) => formatInZone(moment, 'p', timeZone);
  const when = [
    `${time(start)} – ${time(end)}`,
    arriveBy && t('legs.arriveBy', { time: time(arriveBy) }),
  ];
  return [when.filter(Boolean).join(' · '), location || destination?.name]
    .filter(Boolean)
    .join('\n');
}

export default memo(Entry);

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
