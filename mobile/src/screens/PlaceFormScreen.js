import { useState } from 'react';
import EmptyState from '../components/ui/EmptyState';
import FamilyLoaded from '../components/family/FamilyLoaded';
import PlaceEditor from '../components/places/PlaceEditor';
import Screen from '../components/ui/Screen';
import { useFamily } from '../context/FamilyContext';
import { useSession } from '../context/SessionContext';
import { t } from '../i18n';

export default function PlaceFormScreen({ route }) {
  const placeId = route.params?.placeId;
  const { isGuardian } = useSession();
  const { places, loaded } = useFamily();
  const current = places.find(({ id }) => id === placeId);
  // Remembered, so that the form does not vanish mid-edit when the place is deleted.
  const [lastSeen, setLastSeen] = useState(current);
  if (current && current !== lastSeen) setLastSeen(current);
  const place = lastSeen?.id === placeId ? lastSeen : undefined;
  const title = t(placeId ? 'placeForm.editTitle' : 'placeForm.addTitle');

  if (loaded && isGuardian && (place || !placeId)) {
    return <PlaceEditor key={placeId} title={title} place={place} />;
  }
  const refusal = isGuardian
    ? { title: t('placeForm.goneTitle'), message: t('placeForm.goneMessage') }
    : { title: t('places.guardiansOnly'), message: t('places.guardiansEdit') };
  return (
    <Screen title={title}>
      <FamilyLoaded>
        <EmptyState icon="location" {...refusal} />
      </FamilyLoaded>
    </Screen>
  );
}
