import { signInInput, signUpInput } from '@family/common/accountInputs';
import { MIN_PASSWORD_LENGTH } from '@family/common/limits';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { signIn, signUp } from '../api/session';
import EmailField from '../components/accounts/EmailField';
import PasswordField from '../components/accounts/PasswordField';
import InviteLinkField from '../components/family/InviteLinkField';
import Button from '../components/ui/Button';
import CheckRow from '../components/ui/CheckRow';
import ErrorBanner from '../components/ui/ErrorBanner';
import Field from '../components/ui/Field';
import OnboardingFrame from '../components/accounts/OnboardingFrame';
import Text from '../components/ui/Text';
import { holdInvite } from '../context/heldInvite';
import { useSession } from '../context/SessionContext';
import { useForm } from '../hooks/useForm';
import { useServerFacts } from '../hooks/useServer';
import { useServerChoice } from '../hooks/useServerChoice';
import { t } from '../i18n';
import { teenOrOlderField } from '../utils/confirmations';
import { inviteIn } from '../utils/links';
import { newId } from '../utils/newId';

const confirmedSignUpInput = signUpInput.extend({ isTeenOrOlder: teenOrOlderField });

export default function SignInScreen({ navigation, route }) {
  const { startSession } = useSession();
  const emailInput = useRef(null);
  const passwordInput = useRef(null);
  const isNew = route.params?.mode === 'signUp';
  const mode = isNew ? 'signUp' : 'signIn';
  const [id] = useState(newId);
  const chooseServer = useServerChoice();
  const givenCode = route.params?.invite;
  const asksForInvite = useServerFacts()?.signUps === 'invite' && isNew && !givenCode;

  const form = useForm({
    schema: isNew ? confirmedSignUpInput : signInInput,
    initial: { displayName: '', email: '', password: '', link: '', isTeenOrOlder: false },
    prepare: (typed) => ({ ...typed, id, platform: Platform.OS }),
    guard: isNew,
    async onSubmit({ isTeenOrOlder, ...input }, { link }) {
      // The invite is taken from the route, which outlives a browser's reload.
      if (givenCode) holdInvite(route.params.next === 'join' ? { code: givenCode } : null);
      if (!isNew) return startSession(await signIn(input));
      const invite = asksForInvite ? inviteIn(link) : { code: givenCode };
      if (!(await chooseServer(invite.server))) return;
      const credentials = await signUp({ ...input, inviteCode: invite.code }).catch((error) => {
        if (asksForInvite && error.field === 'inviteCode') error.field = 'link';
        throw error;
      });
      if (asksForInvite) holdInvite(invite);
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
            <>
              <Text variant="supporting" center>
                {t('signIn.forgotten')}
              </Text>
              <Button
                variant="link"
                label={t('signIn.recover')}
                onPress={() => navigation.navigate('RecoverAccount')}
              />
            </>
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
      <EmailField
        ref={emailInput}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current.focus()}
        {...form.field('email')}
      />
      <PasswordField
        ref={passwordInput}
        isNew={isNew}
        label={t('signIn.password')}
        hint={isNew ? t('signUp.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
        icon="lock-closed-outline"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      {asksForInvite && <InviteLinkField hint={t('signUp.inviteHint')} {...form.field('link')} />}
      {isNew && <CheckRow label={t('age.isTeenOrOlder')} {...form.check('isTeenOrOlder')} />}
      <ErrorBanner error={form.error} />
      <Button label={t(`${mode}.submit`)} busy={form.busy} onPress={form.submit} />
    </OnboardingFrame>
  );
}
