import EventForm from '../components/carpools/EventForm';
import Button from '../components/ui/Button';
import Loaded from '../components/ui/Loaded';
import Screen from '../components/ui/Screen';
import { useFeedback } from '../context/FeedbackContext';
import { useCarpoolEntry } from '../hooks/useCarpoolEntry';
import { t } from '../i18n';

export default function EventFormScreen({ navigation, route }) {
  const { carpoolId, eventId } = route.params;
  const { toast } = useFeedback();
  const resource = useCarpoolEntry(carpoolId, eventId);

  function leave({ events }) {
    toast({
      title: events ? t('eventForm.added', { count: events.length }) : t('eventForm.saved'),
    });
    navigation.popTo('CarpoolDetail', { carpoolId });
  }

  return (
    <Screen
      title={t(eventId ? 'eventForm.edit' : 'eventForm.add')}
      subtitle={resource.data?.carpool.name}
    >
      <Loaded resource={resource}>
        {({ carpool, events: [event], legs }) => (
          <>
            <EventForm
              carpool={carpool}
              event={event}
              hasDriver={legs.some((leg) => leg.driverMemberId)}
              onSaved={leave}
            />
            {!event && (
              <Button
                variant="link"
                label={t('rideForm.add')}
                onPress={() => navigation.replace('LegForm', { carpoolId })}
              />
            )}
            {Boolean(event?.location) && (
              <Button
                variant="link"
                label={t(event.destination ? 'locations.change' : 'locations.answer')}
                onPress={() => navigation.navigate('EventLocations', { carpoolId, eventId })}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
