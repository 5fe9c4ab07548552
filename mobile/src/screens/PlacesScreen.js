import EmptyState from '../components/ui/EmptyState';
import FamilyLoaded from '../components/family/FamilyLoaded';
import PlaceRow from '../components/places/PlaceRow';
import IconButton from '../components/ui/IconButton';
import OfflineBanner from '../components/ui/OfflineBanner';
import RowGroup from '../components/ui/RowGroup';
import Screen from '../components/ui/Screen';
import Text from '../components/ui/Text';
import { useFamily } from '../context/FamilyContext';
import { useSession } from '../context/SessionContext';
import { useNow } from '../hooks/useNow';
import { t } from '../i18n';

export default function PlacesScreen({ navigation }) {
  const { isGuardian } = useSession();
  const { places, refreshFamily } = useFamily();
  const now = useNow();
  const add = {
    icon: 'add',
    label: t('places.add'),
    onPress: () => navigation.navigate('PlaceForm'),
  };
  const edit = (place) => navigation.navigate('PlaceForm', { placeId: place.id });
  const hasPlaces = places.length > 0;

  return (
    <Screen
      title={t('places.title')}
      action={isGuardian && hasPlaces && <IconButton {...add} />}
      onRefresh={refreshFamily}
    >
      <OfflineBanner />
      <FamilyLoaded>
        {!hasPlaces && (
          <EmptyState
            icon="location"
            title={t('places.emptyTitle')}
            message={t(isGuardian ? 'places.emptyForGuardian' : 'places.emptyForOthers')}
            action={isGuardian ? add : undefined}
          />
        )}
      </FamilyLoaded>
      {hasPlaces && (
        <RowGroup>
          {[...places].sort(byName).map((place) => (
            <PlaceRow
              key={place.id}
              place={place}
              now={now}
              onEdit={isGuardian ? () => edit(place) : undefined}
            />
          ))}
        </RowGroup>
      )}
      {hasPlaces && !isGuardian && <Text variant="supporting">{t('places.guardiansEdit')}</Text>}
    </Screen>
  );
}

function byName(one, other) {
  return one.name.localeCompare(other.name);
}
