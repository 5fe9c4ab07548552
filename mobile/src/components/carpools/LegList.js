import { legStateAt } from '@family/common/legs';
import { SECOND } from '@family/common/time';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { listPendingClaims } from '../../api/queue';
import { useSession } from '../../context/SessionContext';
import { useClaims } from '../../hooks/useClaims';
import { useLegActions } from '../../hooks/useLegActions';
import { useNow } from '../../hooks/useNow';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { formatLegDay, phoneTimeZone, zoneName } from '../../utils/carpoolTimes';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import OfflineBanner from '../ui/OfflineBanner';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';
import CarpoolTools from './CarpoolTools';
import DriverProgress from './DriverProgress';
import LegRow from './LegRow';
import LegSheet from './LegSheet';

export default function LegList({ carpool, legs, hasEarlierLegs, offline, onChanged, onShowPast }) {
  const { member, family, isGuardian } = useSession();
  const padding = useScreenPadding();
  // This phone's clock ends a window too, so the pin goes on time even offline.
  const now = useNow(SECOND);
  const pendingIds = useClaims(listPendingClaims).map(({ legId }) => legId);
  const act = useLegActions(carpool, onChanged);
  const [openId, setOpenId] = useState(null);
  const { timeZone } = carpool;

  const shown = useMemo(
    () =>
      legs.map((leg) => ({
        leg,
        state: leg.state,
        windowStart: Date.parse(leg.windowStart),
        windowEnd: Date.parse(leg.windowEnd),
      })),
    [legs],
  );
  const hasOwnRider = (leg) => leg.riders.some(({ familyId }) => familyId === family.id);
  const followed = shown.filter(
    (entry) =>
      legStateAt(entry, now) === 'live' &&
      hasOwnRider(entry.leg) &&
      entry.leg.driverMemberId !== member.id,
  );
  const openLeg = legs.find(({ id }) => id === openId);

  function renderLeg({ item, index }) {
    const { leg } = item;
    const isMine = leg.driverMemberId === member.id;
    const byClock = legStateAt(item, now);
    const state = byClock === 'open' && pendingIds.includes(leg.id) ? 'pending' : byClock;
    const day = formatLegDay(leg, timeZone);
    const isChangeable = isGuardian && state !== 'done' && state !== 'cancelled';
    return (
      <View style={styles.stack}>
        {(index === 0 || day !== formatLegDay(shown[index - 1].leg, timeZone)) && (
          <SectionLabel>{day}</SectionLabel>
        )}
        <LegRow
          leg={leg}
          state={state}
          isMine={isMine}
          action={isChangeable ? actionFor(state, isMine, now >= item.windowStart) : null}
          timeZone={timeZone}
          onAction={act}
          onOpen={isChangeable ? setOpenId : undefined}
        />
      </View>
    );
  }

  const header = (
    <View style={styles.stack}>
      <OfflineBanner />
      {isGuardian &&
        followed.map(({ leg }) => (
          <DriverProgress key={leg.id} leg={leg} carpool={carpool} now={now} offline={offline} />
        ))}
      {isGuardian && (
        <CarpoolTools
          carpool={carpool}
          hasOwnRiders={carpool.standingRiderIds.length > 0 || legs.some(hasOwnRider)}
        />
      )}
      {timeZone !== phoneTimeZone() && (
        <Text variant="supporting">{t('schedule.zone', { zone: zoneName(timeZone) })}</Text>
      )}
      {hasEarlierLegs && <Button variant="link" label={t('legs.showPast')} onPress={onShowPast} />}
    </View>
  );

  return (
    <>
      <FlatList
        data={shown}
        keyExtractor={({ leg }) => leg.id}
        renderItem={renderLeg}
        windowSize={7}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="calendar"
            title={t('legs.emptyTitle')}
            message={t('legs.emptyMessage')}
          />
        }
        contentContainerStyle={[styles.stack, padding]}
      />
      {openLeg && (
        <LegSheet
          leg={openLeg}
          carpool={carpool}
          onAction={act}
          onChanged={onChanged}
          onDismiss={() => setOpenId(null)}
        />
      )}
    </>
  );
}

function actionFor(state, isMine, hasStarted) {
  if (state === 'open') return 'claim';
  if (!isMine) return null;
  return hasStarted ? 'done' : 'release';
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
