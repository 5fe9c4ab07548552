import EmptyState from '../components/ui/EmptyState';
import FamilyLoaded from '../components/family/FamilyLoaded';
import IconButton from '../components/ui/IconButton';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Screen from '../components/ui/Screen';
import Text from '../components/ui/Text';
import { useFamily } from '../context/FamilyContext';
import { useSession } from '../context/SessionContext';
import { t } from '../i18n';

export default function PlacesScreen({ navigation }) {
  const { isGuardian } = useSession();
  const { places, members, refreshFamily } = useFamily();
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
            <Row
              key={place.id}
              icon="location"
              title={place.name}
              subtitle={summaryOf(place, members)}
              onPress={isGuardian ? () => edit(place) : undefined}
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

function summaryOf(place, members) {
  const radius = t('places.radius', { metres: place.radiusM });
  const here = members.filter((member) => member.currentPlace?.id === place.id);
  const names = here.map((member) => member.displayName).join(', ');
  return names ? `${radius} · ${t('places.hereNow', { names })}` : radius;
}
