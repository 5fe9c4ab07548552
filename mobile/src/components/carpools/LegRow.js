import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { hasRiderFrom, isStillOn } from '../../utils/carpoolEntries';
import { formatSeenWindow, formatWindow, legLabel } from '../../utils/carpoolTimes';
import { driverPill, legAt, rideName, riderNames } from '../../utils/rideWords';
import Button from '../ui/Button';
import CheckRow from '../ui/CheckRow';
import DoubleTapShield from '../ui/DoubleTapShield';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import Text from '../ui/Text';

const MAIN_ACTIONS = ['claim', 'claimAgain'];

export default function LegRow({
  leg,
  now,
  timeZone,
  isPending,
  isTicked,
  onTick,
  onClaim,
  onAction,
  onOpen,
}) {
  const navigation = useNavigation();
  const { member, family, isGuardian } = useSession();
  const byClock = legAt(leg, now);
  const state = byClock.state === 'open' && isPending ? 'pending' : byClock.state;
  const pill =
    state === 'pending'
      ? { label: t('claims.pending'), tone: 'info' }
      : driverPill(byClock, member.id);
  const isMine = leg.driverMemberId === member.id;
  const isChangeable = isGuardian && isStillOn(leg, now);
  const actions = isChangeable ? actionsFor(leg, state, { isMine, familyId: family.id, now }) : [];
  const label = legLabel(leg, timeZone);
  const riders = riderNames(leg.riders);

  const openRide = () => navigation.navigate('Ride', { legId: leg.id });
  const presses = {
    claim: () => onClaim([leg]),
    claimAgain: () => onClaim([leg], { timesShown: true }),
    stops: openRide,
    progress: openRide,
  };

  return (
    <View testID={`leg-${leg.id}`}>
      <Row
        stripe={pill.tone}
        title={`${rideName(leg)} · ${formatWindow(leg, timeZone)}`}
        subtitle={riders ? t('legs.riders', { names: riders }) : t('legs.noRiders')}
        onPress={isChangeable ? () => onOpen(leg.id) : undefined}
      />
      <View style={styles.controls}>
        {actions.includes('claimAgain') && (
          <View style={styles.question}>
            <Text variant="row" tone="warning">
              {t('claims.stillDrive')}
            </Text>
            <Text variant="supporting">
              {t('claims.seen', { seen: formatSeenWindow(leg, timeZone) })}
            </Text>
          </View>
        )}
        <View style={styles.status}>
          <Pill {...pill} />
        </View>
        {actions.includes('claim') && (
          <CheckRow
            label={t('claims.select')}
            accessibilityLabel={`${t('claims.select')}: ${label}`}
            checked={isTicked}
            onChange={(ticked) => onTick(leg, ticked)}
          />
        )}
        {actions.map((action) => (
          <Button
            key={action}
            compact
            variant={MAIN_ACTIONS.includes(action) ? 'main' : 'plain'}
            label={t(`legs.actions.${action}`)}
            accessibilityLabel={`${t(`legs.actions.${action}`)}: ${label}`}
            onPress={presses[action] ?? (() => onAction(leg, action))}
          />
        ))}
        {state === 'pending' && <DoubleTapShield />}
      </View>
    </View>
  );
}

function actionsFor(leg, state, { isMine, familyId, now }) {
  if (state === 'open') return [leg.askedToDriveAgain ? 'claimAgain' : 'claim'];
  if (state === 'pending') return ['withdraw'];
  if (isMine) return now < Date.parse(leg.windowStart) ? ['stops', 'release'] : ['stops'];
  return state === 'live' && hasRiderFrom(leg, familyId) ? ['progress'] : [];
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  question: { width: '100%' },
  status: { flexGrow: 1, flexShrink: 1 },
});
