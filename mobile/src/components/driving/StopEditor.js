import { stopInput } from '@family/common/drivingInputs';
import { useNavigation } from '@react-navigation/native';
import { removeOwnStop, saveOwnStop } from '../../api/driving';
import { useFeedback } from '../../context/FeedbackContext';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import Field from '../ui/Field';
import Screen from '../ui/Screen';
import StopPicker from './StopPicker';

/** The form for the family's `stop` in a carpool, which is null until it has given one. */
export default function StopEditor({ carpoolId, stop }) {
  const navigation = useNavigation();
  const { toast, confirm } = useFeedback();

  function leaveSaying(key) {
    toast({ title: t(key) });
    navigation.popTo('CarpoolDetail', { carpoolId });
  }

  const removal = useAction(async () => {
    const question = {
      title: t('ownStop.removeTitle'),
      message: t('ownStop.removeMessage'),
      confirmLabel: t('ownStop.removeConfirm'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await removeOwnStop(carpoolId);
    leaveSaying('ownStop.removed');
  });

  const { label = '', lat = null, lng = null, note, phone } = stop ?? {};
  const form = useForm({
    schema: stopInput,
    initial: { label, lat, lng, note: note ?? '', phone: phone ?? '' },
    guard: !removal.busy,
    async onSubmit(input) {
      await saveOwnStop(carpoolId, input);
      leaveSaying('ownStop.saved');
    },
  });

  return (
    <Screen
      title={t('ownStop.title')}
      footer={
        <>
          <ErrorBanner error={form.error} />
          <Button label={t('ownStop.save')} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Banner tone="info" icon="eye" title={t('ownStop.whoSees')} message={t('ownStop.shares')} />
      <StopPicker form={form} />
      <Field
        label={t('ownStop.label')}
        placeholder={t('ownStop.labelExample')}
        {...form.field('label')}
      />
      <Field
        label={t('ownStop.note')}
        placeholder={t('ownStop.noteExample')}
        {...form.field('note')}
      />
      <Field
        label={t('ownStop.phone')}
        inputMode="tel"
        autoComplete="tel"
        {...form.field('phone')}
      />
      {stop && (
        <Button
          variant="danger"
          label={t('ownStop.remove')}
          busy={removal.busy}
          onPress={removal.run}
        />
      )}
    </Screen>
  );
}
