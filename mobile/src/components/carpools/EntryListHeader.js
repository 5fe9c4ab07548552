import { StyleSheet, View } from 'react-native';
import { useFamily } from '../../context/FamilyContext';
import { useSession } from '../../context/SessionContext';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { hasRiderFrom } from '../../utils/carpoolEntries';
import { phoneTimeZone, zoneName } from '../../utils/carpoolTimes';
import { legAt } from '../../utils/rideWords';
import OwnStopRow from '../driving/OwnStopRow';
import OutdatedBanner from '../ui/OutdatedBanner';
import Segmented from '../ui/Segmented';
import Text from '../ui/Text';
import CarpoolTools from './CarpoolTools';
import DriverProgress from './DriverProgress';

const VIEWS = ['all', 'mine', 'needsDriver', 'past'];

export default function EntryListHeader({ pages, now, show, onShow }) {
  const { member, family, isGuardian } = useSession();
  const { offline } = useFamily();
  const { carpool, legs } = pages.data;
  const error = pages.error ?? (offline && { offline });
  const withOwnRiders = legs.filter((leg) => hasRiderFrom(leg, family.id));
  const followed = withOwnRiders.filter(
    (leg) => legAt(leg, now).state === 'live' && leg.driverMemberId !== member.id,
  );

  return (
    <View style={styles.stack}>
      <Segmented
        label={t('legs.show')}
        hideLabel
        options={VIEWS.map((value) => ({ value, label: t(`legs.views.${value}`) }))}
        value={show}
        onChange={onShow}
      />
      {error && <OutdatedBanner error={error} onRetry={pages.reload} />}
      {isGuardian && show === 'all' && (
        <>
          {followed.map((leg) => (
            <DriverProgress key={leg.id} leg={leg} now={now} offline={Boolean(error)} />
          ))}
          <CarpoolTools
            carpool={carpool}
            hasOwnRiders={carpool.standingRiderIds.length > 0 || withOwnRiders.length > 0}
          />
          <OwnStopRow carpoolId={carpool.id} />
        </>
      )}
      {show === 'one' && <Text variant="supporting">{t('legs.oneEntry')}</Text>}
      {carpool.timeZone !== phoneTimeZone() && (
        <Text variant="supporting">{t('schedule.zone', { zone: zoneName(carpool.timeZone) })}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
