import { recoveryInput } from '@family/common/accountInputs';
import { useState } from 'react';
import { Platform } from 'react-native';
import { recoverAccount } from '../api/session';
import EmailField from '../components/accounts/EmailField';
import OnboardingFrame from '../components/accounts/OnboardingFrame';
import PasswordField from '../components/accounts/PasswordField';
import Button from '../components/ui/Button';
import ErrorBanner from '../components/ui/ErrorBanner';
import Field from '../components/ui/Field';
import Text from '../components/ui/Text';
import { useSession } from '../context/SessionContext';
import { useForm } from '../hooks/useForm';
import { useServerFacts } from '../hooks/useServer';
import { t } from '../i18n';
import { newId } from '../utils/newId';

export default function RecoverAccountScreen() {
  const { startSession } = useSession();
  const operator = useServerFacts()?.operator;
  const [id] = useState(newId);
  const form = useForm({
    schema: recoveryInput,
    initial: { email: '', recoveryCode: '', newPassword: '' },
    prepare: (typed) => ({ ...typed, id, platform: Platform.OS }),
    onSubmit: async (input) => startSession(await recoverAccount(input)),
  });
  const contact = [operator?.name, operator?.email, operator?.phone].filter(Boolean).join(', ');

  return (
    <OnboardingFrame
      icon="help-buoy"
      title={t('recover.title')}
      subtitle={t('recover.subtitle')}
      footer={
        <Text variant="supporting" center selectable>
          {t(contact ? 'recover.askNamed' : 'recover.ask', { contact })}
        </Text>
      }
    >
      <EmailField {...form.field('email')} />
      <Field
        label={t('recoveryCode.title')}
        icon="help-buoy-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...form.field('recoveryCode')}
      />
      <PasswordField
        isNew
        label={t('password.new')}
        hint={t('password.hint')}
        icon="lock-closed-outline"
        onSubmitEditing={form.submit}
        {...form.field('newPassword')}
      />
      <ErrorBanner error={form.error} />
      <Button label={t('recover.submit')} busy={form.busy} onPress={form.submit} />
    </OnboardingFrame>
  );
}
