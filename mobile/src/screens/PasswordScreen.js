import { passwordChangeInput } from '@family/common/accountInputs';
import { changePassword } from '../api/session';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import ErrorBanner from '../components/ui/ErrorBanner';
import Field from '../components/ui/Field';
import Screen from '../components/ui/Screen';
import { useFeedback } from '../context/FeedbackContext';
import { useForm } from '../hooks/useForm';
import { t } from '../i18n';

export default function PasswordScreen({ navigation }) {
  const { toast } = useFeedback();
  const form = useForm({
    schema: passwordChangeInput,
    initial: { currentPassword: '', newPassword: '' },
    async onSubmit(input) {
      await changePassword(input);
      toast({ title: t('password.changed') });
      navigation.goBack();
    },
  });

  return (
    <Screen title={t('password.title')}>
      <Card>
        <Field
          label={t('password.current')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          {...form.field('currentPassword')}
        />
        <Field
          label={t('password.new')}
          hint={t('password.hint')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="new-password"
          onSubmitEditing={form.submit}
          {...form.field('newPassword')}
        />
        <ErrorBanner error={form.error} />
        <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
      </Card>
    </Screen>
  );
}
