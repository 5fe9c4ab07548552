import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import Banner from '../ui/Banner';
import Button from '../ui/Button';

/** A guardian's next steps: the organizer's ways to add events, and a nudge to pick riders. */
export default function CarpoolTools({ carpool, hasOwnRiders }) {
  const navigation = useNavigation();
  const { family } = useSession();
  const open = (name) => () => navigation.navigate(name, { carpoolId: carpool.id });
  const nudge = carpool.families.length === 1 ? 'families' : !hasOwnRiders && 'riders';
  return (
    <>
      {nudge && (
        <Banner
          tone="info"
          message={t(`carpools.nudges.${nudge}`)}
          action={{ label: t(`carpools.nudges.${nudge}Action`), onPress: open('CarpoolForm') }}
        />
      )}
      {Boolean(carpool.unknownLocation) && (
        <Banner
          icon="location-outline"
          message={t('locations.unknown', { location: carpool.unknownLocation })}
          action={{ label: t('locations.answer'), onPress: open('EventLocations') }}
        />
      )}
      {carpool.organizerFamilyId === family.id && (
        <View style={styles.buttons}>
          <Button
            variant="plain"
            compact
            icon="add"
            label={t('eventForm.add')}
            onPress={open('EventForm')}
            style={styles.button}
          />
          <Button
            variant="plain"
            compact
            icon="calendar-outline"
            label={t('schedule.title')}
            onPress={open('ImportSchedule')}
            style={styles.button}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
