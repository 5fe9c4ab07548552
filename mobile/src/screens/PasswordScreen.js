import { passwordChangeInput } from '@family/common/accountInputs';
import { logFailure } from '../api/logFailure';
import { changePassword } from '../api/session';
import PasswordField from '../components/accounts/PasswordField';
import Banner from '../components/ui/Banner';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import ErrorBanner from '../components/ui/ErrorBanner';
import Screen from '../components/ui/Screen';
import { useFeedback } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';
import { useForm } from '../hooks/useForm';
import { t } from '../i18n';

export default function PasswordScreen({ navigation }) {
  const { account, refreshSession } = useSession();
  const { toast } = useFeedback();
  const form = useForm({
    schema: passwordChangeInput,
    initial: { currentPassword: '', newPassword: '' },
    async onSubmit(input) {
      await changePassword(input);
      refreshSession().catch(logFailure('refresh the session'));
      toast({ title: t('password.changed') });
      navigation.goBack();
    },
  });

  return (
    <Screen title={t('password.title')}>
      <Card>
        <PasswordField label={t('password.current')} {...form.field('currentPassword')} />
        <PasswordField
          label={t('password.new')}
          hint={t('password.hint')}
          isNew
          onSubmitEditing={form.submit}
          {...form.field('newPassword')}
        />
        <ErrorBanner error={form.error} />
        <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
      </Card>
      {account.hasRecoveryCode && <Banner tone="info" message={t('password.cancelsCode')} />}
    </Screen>
  );
}
