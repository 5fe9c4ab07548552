import { placeInput } from '@family/common/placeInputs';
import { PLACE_RADIUS_M } from '@family/common/limits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { createPlace, deletePlace, updatePlace } from '../../api/places';
import { useFamily } from '../../context/FamilyContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { newId } from '../../utils/newId';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import Field from '../ui/Field';
import PlaceAlertToggles from './PlaceAlertToggles';
import PlacePicker from './PlacePicker';
import Screen from '../ui/Screen';

/** The form for `place`, or for a new place without one. */
export default function PlaceEditor({ title, place }) {
  const navigation = useNavigation();
  const { refreshFamily } = useFamily();
  const { toast, confirm } = useFeedback();
  const [newPlaceId] = useState(newId);

  async function finish(message) {
    await refreshFamily();
    toast({ title: message });
    navigation.goBack();
  }

  const removal = useAction(async () => {
    const agreed = await confirm({
      title: t('placeForm.deleteTitle', { name: place.name }),
      message: t('placeForm.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!agreed) return;
    await deletePlace(place.id);
    await finish(t('placeForm.deleted', { name: place.name }));
  });

  const form = useForm({
    schema: placeInput,
    initial: {
      name: place?.name ?? '',
      lat: place?.lat ?? null,
      lng: place?.lng ?? null,
      radiusM: String(place?.radiusM ?? PLACE_RADIUS_M.usual),
      alerts: [],
    },
    prepare: (typed) => ({ ...typed, radiusM: Number(typed.radiusM) }),
    guard: !removal.busy,
    async onSubmit(input, _, changes) {
      await (place ? updatePlace(place.id, changes) : createPlace({ ...input, id: newPlaceId }));
      await finish(t('placeForm.saved', { name: input.name }));
    },
  });

  const footer = (
    <>
      <ErrorBanner error={form.error} />
      <Button label={t('placeForm.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Field
        label={t('placeForm.name')}
        placeholder={t('placeForm.namePlaceholder')}
        autoCapitalize="words"
        {...form.field('name')}
      />
      <PlacePicker form={form} />
      <Field
        label={t('placeForm.radius')}
        hint={t('placeForm.radiusHint', PLACE_RADIUS_M)}
        inputMode="numeric"
        {...form.field('radiusM')}
      />
      <PlaceAlertToggles
        place={place}
        changes={form.values.alerts}
        onChange={(alerts) => form.set('alerts', alerts)}
      />
      {place && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('placeForm.delete')}
          busy={removal.busy}
          onPress={removal.run}
        />
      )}
    </Screen>
  );
}
