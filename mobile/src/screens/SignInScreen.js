import { signInInput, signUpInput } from '@family/common/accountInputs';
import { MIN_PASSWORD_LENGTH } from '@family/common/limits';
import { useRef } from 'react';
import { Platform } from 'react-native';
import { signIn, signUp } from '../api/session';
import Button from '../components/ui/Button';
import CheckRow from '../components/ui/CheckRow';
import ErrorBanner from '../components/ui/ErrorBanner';
import Field from '../components/ui/Field';
import OnboardingFrame from '../components/accounts/OnboardingFrame';
import Text from '../components/ui/Text';
import { useSession } from '../context/SessionContext';
import { useForm } from '../hooks/useForm';
import { t } from '../i18n';
import { holdInvite } from '../navigation/heldInvite';
import { teenOrOlderField } from '../utils/confirmations';

const confirmedSignUpInput = signUpInput.extend({ isTeenOrOlder: teenOrOlderField });

export default function SignInScreen({ navigation, route }) {
  const { startSession } = useSession();
  const emailInput = useRef(null);
  const passwordInput = useRef(null);
  const isNew = route.params?.mode === 'signUp';
  const mode = isNew ? 'signUp' : 'signIn';

  const form = useForm({
    schema: isNew ? confirmedSignUpInput : signInInput,
    initial: { displayName: '', email: '', password: '', isTeenOrOlder: false },
    prepare: (typed) => ({ ...typed, platform: Platform.OS }),
    guard: isNew,
    async onSubmit({ isTeenOrOlder, ...input }) {
      const credentials = await (isNew ? signUp(input) : signIn(input));
      holdInvite(route.params?.invite);
      await startSession(credentials);
    },
  });

  function switchMode() {
    form.reset(form.values);
    navigation.setParams({ mode: isNew ? 'signIn' : 'signUp' });
  }

  return (
    <OnboardingFrame
      icon={isNew ? 'person-add' : 'navigate'}
      title={t(`${mode}.title`)}
      subtitle={t(`${mode}.subtitle`)}
      footer={
        <>
          <Button variant="link" label={t(`${mode}.switch`)} onPress={switchMode} />
          {isNew ? (
            <Button
              variant="link"
              icon="qr-code-outline"
              label={t('signUp.child')}
              onPress={() => navigation.navigate('LinkDevice')}
            />
          ) : (
            <Text variant="supporting" tone="faint" center>
              {t('signIn.forgotten')}
            </Text>
          )}
        </>
      }
    >
      {isNew && (
        <Field
          label={t('signUp.name')}
          icon="person-outline"
          autoComplete="given-name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => emailInput.current.focus()}
          {...form.field('displayName')}
        />
      )}
      <Field
        ref={emailInput}
        label={t('signIn.email')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current.focus()}
        {...form.field('email')}
      />
      <Field
        ref={passwordInput}
        label={t('signIn.password')}
        hint={isNew ? t('signUp.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
        icon="lock-closed-outline"
        secureTextEntry
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      {isNew && <CheckRow label={t('age.isTeenOrOlder')} {...form.check('isTeenOrOlder')} />}
      <ErrorBanner error={form.error} />
      <Button label={t(`${mode}.submit`)} busy={form.busy} onPress={form.submit} />
    </OnboardingFrame>
  );
}
