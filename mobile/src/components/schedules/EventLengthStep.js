import { eventLengthInput } from '@family/common/scheduleInputs';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ErrorBanner from '../ui/ErrorBanner';
import Field from '../ui/Field';
import Screen from '../ui/Screen';
import Text from '../ui/Text';

export default function EventLengthStep({ name, onAnswer, onSkip, onStartOver }) {
  const form = useForm({
    schema: eventLengthInput,
    initial: { lengthMin: '' },
    onSubmit: (answer) => onAnswer(answer),
    guard: false,
  });

  return (
    <Screen title={t('schedule.title')} subtitle={name}>
      <Card>
        <Text variant="heading">{t('schedule.lengthHeading')}</Text>
        <Text variant="supporting">{t('schedule.lengthHint')}</Text>
        <Field
          label={t('schedule.lengthLabel')}
          icon="time-outline"
          inputMode="numeric"
          onSubmitEditing={form.submit}
          {...form.field('lengthMin')}
        />
        <ErrorBanner error={form.error} />
        <Button label={t('common.continue')} busy={form.busy} onPress={form.submit} />
      </Card>
      <Button label={t('schedule.skipLength')} variant="link" onPress={onSkip} />
      <Button label={t('schedule.startOver')} variant="link" onPress={onStartOver} />
    </Screen>
  );
}
