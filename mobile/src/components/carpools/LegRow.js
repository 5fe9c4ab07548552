import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { formatWindow, legLabel } from '../../utils/carpoolTimes';
import Button from '../ui/Button';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

const TONES = {
  open: 'warning',
  pending: 'info',
  claimed: 'success',
  live: 'accent',
  done: 'faint',
  cancelled: 'danger',
};

/** `state` is the leg's, or 'pending'. `action` is what the viewer can do: claim, release or done. */
function LegRow({ leg, state, action, isMine, timeZone, onAction, onOpen }) {
  const riders = leg.riders.map(({ name }) => name).join(', ');
  const details = [
    [leg.title, leg.location].filter(Boolean).join(' · '),
    riders ? t('legs.riders', { names: riders }) : t('legs.noRiders'),
  ];
  return (
    <View testID={`leg-${leg.id}`}>
      <RowGroup>
        <Row
          stripe={TONES[state]}
          title={`${t(`legs.directions.${leg.direction}`)} · ${formatWindow(leg, timeZone)}`}
          subtitle={details.filter(Boolean).join('\n')}
          onPress={onOpen && (() => onOpen(leg.id))}
        />
        <View style={styles.driver}>
          <View style={styles.status}>
            <Pill
              label={statusOf(leg, state, isMine)}
              tone={state === 'done' ? 'supporting' : TONES[state]}
            />
          </View>
          {action && (
            <Button
              compact
              variant={action === 'release' ? 'plain' : 'main'}
              label={t(`legs.actions.${action}`)}
              accessibilityLabel={`${t(`legs.actions.${action}`)}: ${legLabel(leg, timeZone)}`}
              onPress={() => onAction(leg, action)}
            />
          )}
        </View>
      </RowGroup>
    </View>
  );
}

function statusOf({ driverName: name }, state, isMine) {
  if (state === 'claimed' || state === 'live')
    return t(`legs.${isMine ? 'mine' : 'theirs'}.${state}`, { name });
  return state === 'done' && name ? t('legs.drove', { name }) : t(`legs.states.${state}`);
}

export default memo(LegRow);

const styles = StyleSheet.create({
  driver: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  status: { flex: 1 },
});
