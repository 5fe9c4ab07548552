import { accountDeletionInput } from '@family/common/accountInputs';
import { deleteAccount } from '../api/session';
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

export default function DeleteAccountScreen() {
  const { endSession } = useSession();
  const { confirm } = useFeedback();
  const form = useForm({
    schema: accountDeletionInput,
    initial: { password: '' },
    guard: false,
    async onSubmit(input) {
      try {
        await deleteAccount(input);
      } catch (error) {
        if (error.code !== 'FAMILY_GOES_TOO') throw error;
        const question = { title: t('deleteAccount.familyTitle'), message: error.message };
        if (
          !(await confirm({
            ...question,
            confirmLabel: t('deleteAccount.everything'),
            danger: true,
          }))
        )
          return;
        await deleteAccount({ ...input, deleteFamily: true });
      }
      await endSession();
    },
  });

  return (
    <Screen title={t('deleteAccount.title')}>
      <Banner title={t('deleteAccount.warningTitle')} message={t('deleteAccount.warning')} />
      <Card>
        <PasswordField label={t('deleteAccount.password')} {...form.field('password')} />
        <ErrorBanner error={form.error} />
        <Button
          variant="danger"
          label={t('deleteAccount.action')}
          busy={form.busy}
          onPress={form.submit}
        />
      </Card>
    </Screen>
  );
}
