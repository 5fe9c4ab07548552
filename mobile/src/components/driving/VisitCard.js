import { dialableNumber } from '@family/common/drivingInputs';
import { Linking, StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { isDue } from '../../utils/driveVisits';
import DirectionsButton from '../region/DirectionsButton';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';
import RiderMarks from './RiderMarks';

/** One stop of a drive, large. Its riders can be marked when there is an `onMark`. */
export default function VisitCard({ leg, visit, isNext, onMark }) {
  const { kind, label, point, note, phone, riders } = visit;

  const calling = useAction(() =>
    Linking.openURL(`tel:${dialableNumber(phone)}`).catch((cause) => {
      throw new Error(t('drive.cannotCall', { phone }), { cause });
    }),
  );

  return (
    <Card>
      <View style={styles.words} aria-live="polite">
        <Text variant="label" tone="accent">
          {t(`drive.${isNext ? 'next' : 'kinds'}.${kind}`)}
        </Text>
        <Text variant="title" role="heading" aria-level={2}>
          {label}
        </Text>
        {Boolean(note) && <Text>{note}</Text>}
      </View>
      {point && (
        <View style={styles.buttons}>
          <DirectionsButton to={point} name={label} style={styles.button} />
          {Boolean(phone) && (
            <Button
              variant="plain"
              icon="call-outline"
              label={t('drive.call')}
              accessibilityLabel={t('drive.callNumber', { phone })}
              onPress={calling.run}
              style={styles.button}
            />
          )}
        </View>
      )}
      {riders.map((rider) => (
        <RiderMarks
          key={rider.memberId}
          leg={leg}
          rider={rider}
          dueFor={isDue(visit, rider) ? kind : undefined}
          onMark={onMark}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
