import { passwordInput } from '@family/common/accountInputs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { logFailure } from '../api/logFailure';
import { makeRecoveryCode } from '../api/session';
import PasswordField from '../components/accounts/PasswordField';
import Banner from '../components/ui/Banner';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import ErrorBanner from '../components/ui/ErrorBanner';
import Screen from '../components/ui/Screen';
import Text from '../components/ui/Text';
import { useSession } from '../context/SessionContext';
import { useCopy } from '../hooks/useCopyLink';
import { useForm } from '../hooks/useForm';
import { t } from '../i18n';

export default function RecoveryCodeScreen({ navigation }) {
  const { account, refreshSession } = useSession();
  const [code, setCode] = useState(null);
  const copy = useCopy(code, 'recoveryCode');
  const form = useForm({
    schema: passwordInput,
    initial: { password: '' },
    guard: false,
    async onSubmit(input) {
      setCode(await makeRecoveryCode(input));
      refreshSession().catch(logFailure('refresh the session'));
    },
  });

  if (code) {
    return (
      <Screen title={t('recoveryCode.title')}>
        <Banner title={t('recoveryCode.keepTitle')} message={t('recoveryCode.keep')} />
        <Card>
          <Text variant="title" center selectable style={styles.code} testID="recovery-code">
            {code}
          </Text>
          <Button
            label={t('recoveryCode.copy')}
            icon="copy-outline"
            variant="plain"
            onPress={copy.run}
          />
        </Card>
        <Text tone="supporting">{t('recoveryCode.howToUse')}</Text>
        <Button label={t('recoveryCode.saved')} onPress={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <Screen title={t('recoveryCode.title')}>
      <Card>
        <Text tone="supporting">{t('recoveryCode.about')}</Text>
        <PasswordField
          label={t('deleteAccount.password')}
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
        <ErrorBanner error={form.error} />
        <Button label={t('recoveryCode.make')} busy={form.busy} onPress={form.submit} />
      </Card>
      {account.hasRecoveryCode && <Banner tone="info" message={t('recoveryCode.replaces')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 18 } });
