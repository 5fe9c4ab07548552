import DriveFooter from '../components/driving/DriveFooter';
import DriverStops from '../components/driving/DriverStops';
import RideStatus from '../components/driving/RideStatus';
import UnsentTaps from '../components/driving/UnsentTaps';
import Loaded from '../components/ui/Loaded';
import Screen from '../components/ui/Screen';
import { useRide } from '../hooks/useRide';
import { t } from '../i18n';
import { rideName, rideWhen } from '../utils/rideWords';

/** One leg: its stops for its driver, and its progress for everyone else. */
export default function RideScreen({ route }) {
  const { legId } = route.params;
  const { resource, now, leg, plan, showTap } = useRide(legId);
  // A banner that came and went with the signal would move the buttons under a driver's thumb.
  const shown = plan ? { ...resource, error: null } : resource;

  return (
    <Screen
      title={leg ? rideName(leg) : t('rides.one')}
      subtitle={leg && `${leg.title ?? leg.carpoolName} · ${rideWhen(leg, now)}`}
      footer={plan && <DriveFooter leg={leg} onTap={showTap} onReleased={resource.reload} />}
      onRefresh={resource.reload}
    >
      <Loaded
        resource={shown}
        below={
          <UnsentTaps legId={legId} isCopy={plan && resource.error} onRefused={resource.reload} />
        }
      >
        {() =>
          plan ? (
            <DriverStops key={legId} leg={leg} plan={plan} onTap={showTap} />
          ) : (
            <RideStatus leg={leg} now={now} />
          )
        }
      </Loaded>
    </Screen>
  );
}
