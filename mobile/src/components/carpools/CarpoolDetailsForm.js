import { carpoolInput } from '@family/common/carpoolInputs';
import { View } from 'react-native';
import { saveCarpool } from '../../api/carpools';
import { useFamily } from '../../context/FamilyContext';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { phoneTimeZone } from '../../utils/carpoolTimes';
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
  const form = useForm({
    schema: carpoolInput,
    initial: {
      name: carpool?.name ?? '',
      kind: carpool?.kind ?? 'season',
      destinationPlaceId: carpool?.destinationPlaceId ?? undefined,
    },
    prepare: (values) => ({ ...values, timeZone: carpool?.timeZone ?? phoneTimeZone() }),
    onSubmit: async (input) => onSaved(await saveCarpool(carpool?.id, input)),
  });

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
          {t(places.length > 0 ? 'carpools.destinationHint' : 'carpools.noPlaces')}
        </Text>
        {places.map(({ id, name }) => (
          <CheckRow
            key={id}
            label={name}
            checked={form.values.destinationPlaceId === id}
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
