import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { stateBefore } from '../../utils/driveVisits';
import { MARK_LOOKS, markWords, riderName } from '../../utils/rideWords';
import Button from '../ui/Button';
import DoubleTapShield from '../ui/DoubleTapShield';
import Text from '../ui/Text';

/** A rider with the buttons for the pickup or drop-off that they are `dueFor`, or else with Undo. */
export default function RiderMarks({ leg, rider, dueFor, onMark }) {
  const button = (action, state = action) => ({
    label: t(`drive.actions.${action}`),
    accessibilityLabel: `${t(`drive.actions.${action}`)}: ${riderName(rider)}`,
    onPress: () => onMark(rider, state),
  });
  return (
    <View style={styles.rider}>
      <Text variant="heading">{riderName(rider)}</Text>
      {onMark && (
        <View style={styles.buttons}>
          {dueFor ? (
            <Button {...button(dueFor === 'pickup' ? 'aboard' : 'dropped')} style={styles.wide} />
          ) : (
            <Text tone={MARK_LOOKS[rider.state].tone} style={styles.wide}>
              {markWords(leg, rider)}
            </Text>
          )}
          {dueFor === 'pickup' && <Button {...button('absent')} variant="plain" />}
          {!dueFor && <Button {...button('undo', stateBefore(rider.state))} variant="plain" />}
          <DoubleTapShield key={rider.state} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rider: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  wide: { flexGrow: 1, flexShrink: 1 },
});
