import { useState } from 'react';
import { answerLocation, fetchCarpoolEntry, fetchUnknownLocations } from '../api/events';
import LocationQuestion from '../components/carpools/LocationQuestion';
import FamilyLoaded from '../components/family/FamilyLoaded';
import Button from '../components/ui/Button';
import EmptyState from '../components/ui/EmptyState';
import Loaded from '../components/ui/Loaded';
import Screen from '../components/ui/Screen';
import { useResource } from '../hooks/useResource';
import { t } from '../i18n';

/** Asks where each unknown location is in turn, or with an `eventId` where that event's is. */
export default function EventLocationsScreen({ navigation, route }) {
  const { carpoolId, eventId } = route.params;
  const [dealtWith, setDealtWith] = useState([]);
  const resource = useResource(
    async () => {
      const { carpool, events } = await fetchCarpoolEntry(carpoolId, eventId);
      return {
        carpool,
        ...(eventId ? { locations: events } : await fetchUnknownLocations(carpoolId)),
      };
    },
    { key: `${carpoolId} ${eventId}` },
  );
  const [asked, ...later] = (resource.data?.locations ?? []).filter(
    ({ location }) => !dealtWith.includes(location),
  );

  function next() {
    if (later.length > 0) setDealtWith([...dealtWith, asked.location]);
    else if (eventId) navigation.popTo('EventForm', { carpoolId, eventId });
    else navigation.popTo('CarpoolDetail', { carpoolId });
  }

  async function answer({ lat, lng }) {
    await answerLocation(carpoolId, { location: asked.location, point: { lat, lng }, eventId });
    next();
  }

  return (
    <Screen title={t('locations.title')} subtitle={resource.data?.carpool.name}>
      <Loaded resource={resource}>
        {({ carpool }) =>
          asked ? (
            <FamilyLoaded>
              <LocationQuestion
                key={asked.location}
                {...asked}
                destination={carpool.destination}
                onAnswer={answer}
              />
              {!eventId && <Button variant="link" label={t('locations.skip')} onPress={next} />}
            </FamilyLoaded>
          ) : (
            <EmptyState
              icon="flag-outline"
              title={t('locations.noneTitle')}
              message={t('locations.noneMessage')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
