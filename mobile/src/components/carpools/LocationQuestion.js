import { pointField } from '@family/common/eventInputs';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import PlacePicker from '../places/PlacePicker';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';

/** Asks where a location is, with the carpool's destination as the first choice. */
export default function LocationQuestion({ location, point, events, destination, onAnswer }) {
  const form = useForm({
    schema: pointField,
    initial: point ?? { lat: null, lng: null },
    onSubmit: onAnswer,
  });
  const chooseDestination = useAction(() => onAnswer(destination));
  return (
    <>
      <Text variant="heading">{t('locations.question', { location })}</Text>
      {events > 0 && <Text variant="supporting">{t('locations.why', { count: events })}</Text>}
      {destination && (
        <>
          <RowGroup>
            <Row
              icon="flag"
              title={t('locations.atDestination', { name: destination.name })}
              subtitle={t('locations.destination')}
              busy={chooseDestination.busy}
              onPress={chooseDestination.run}
            />
          </RowGroup>
          <SectionLabel>{t('locations.elsewhere')}</SectionLabel>
        </>
      )}
      <PlacePicker form={form} exact />
      <ErrorBanner error={form.error} />
      <Button label={t('locations.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
}
