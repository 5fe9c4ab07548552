import { newCarpoolInput } from '@family/common/carpoolInputs';
import { useState } from 'react';
import { View } from 'react-native';
import { saveCarpool } from '../../api/events';
import { useFamily } from '../../context/FamilyContext';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { phoneTimeZone } from '../../utils/carpoolTimes';
import { newId } from '../../utils/newId';
import Button from '../ui/Button';
import Card from '../ui/Card';
import CheckRow from '../ui/CheckRow';
import ErrorBanner from '../ui/ErrorBanner';
import Field from '../ui/Field';
import Segmented from '../ui/Segmented';
import Text from '../ui/Text';

const KINDS = ['season', 'one_off'];

export default function CarpoolDetailsForm({ carpool, onSaved }) {
  const { places } = useFamily();
  const [newCarpoolId] = useState(newId);
  // The carpool's own copy holds until another place is chosen, whatever became of the first.
  const copy = carpool?.destination;
  const isAsCopied = (place) =>
    ['name', 'lat', 'lng'].every((part) => place[part] === copy?.[part]);
  const form = useForm({
    schema: newCarpoolInput,
    initial: {
      name: carpool?.name ?? '',
      kind: carpool?.kind ?? 'season',
      destinationPlaceId: undefined,
    },
    prepare: (values) => ({
      ...values,
      id: carpool?.id ?? newCarpoolId,
      timeZone: carpool?.timeZone ?? phoneTimeZone(),
    }),
    onSubmit: async (input, _, changes) =>
      onSaved(await saveCarpool(carpool?.id, carpool ? changes : input)),
  });
  const chosenId = form.values.destinationPlaceId;
  const keepsCopy =
    chosenId === undefined || places.some((place) => place.id === chosenId && isAsCopied(place));

  return (
    <Card>
      <Field
        label={t('carpools.name')}
        placeholder={t('carpools.nameExample')}
        {...form.field('name')}
      />
      <Segmented
        label={t('carpools.kind')}
        options={KINDS.map((value) => ({ value, label: t(`carpools.kinds.${value}`) }))}
        value={form.values.kind}
        onChange={(kind) => form.set('kind', kind)}
      />
      <View role="group" aria-label={t('carpools.destination')}>
        <Text variant="row">{t('carpools.destination')}</Text>
        <Text variant="supporting">
          {t(copy || places.length > 0 ? 'carpools.destinationHint' : 'carpools.noPlaces')}
        </Text>
        {copy && (
          <CheckRow
            label={copy.name}
            hint={t('destinationCopy.kept')}
            checked={keepsCopy}
            onChange={(ticked) => form.set('destinationPlaceId', ticked ? undefined : null)}
          />
        )}
        {places
          .filter((place) => !isAsCopied(place))
          .map(({ id, name }) => (
            <CheckRow
              key={id}
              label={name}
              hint={id === carpool?.destinationPlaceId && t('destinationCopy.changed')}
              checked={chosenId === id}
              onChange={(ticked) => form.set('destinationPlaceId', ticked ? id : null)}
            />
          ))}
      </View>
      <ErrorBanner error={form.error} />
      <Button
        label={t(carpool ? 'common.save' : 'carpools.createAction')}
        busy={form.busy}
        onPress={form.submit}
      />
    </Card>
  );
}
