import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import { acceptInvite } from '../../api/invites';
import { currentServer } from '../../api/serverAddress';
import { holdInvite } from '../../context/heldInvite';
import { useSession } from '../../context/SessionContext';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { adultField } from '../../utils/confirmations';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import CheckRow from '../ui/CheckRow';
import ErrorBanner from '../ui/ErrorBanner';

/** The next step with a good invite, for whoever holds this phone. */
export default function InviteAnswer({ invite, code }) {
  const navigation = useNavigation();
  const { status, isGuardian, family, refreshSession } = useSession();
  const forCarpool = invite.kind === 'carpool';
  const asGuardian = invite.kind === 'guardian';

  const form = useForm({
    schema: z.object(asGuardian ? { isAdult: adultField } : {}),
    initial: { isAdult: false },
    guard: false,
    async onSubmit() {
      // The socket may report the new family before the reply does.
      holdInvite(null);
      const { carpool } = await acceptInvite(code);
      if (carpool) navigation.replace('CarpoolDetail', { carpoolId: carpool.id });
      else await refreshSession();
    },
  });

  if (status === 'signedOut') {
    const signIn = (mode) => {
      // The operator's invite leaves nothing to accept afterwards.
      const next = invite.kind === 'firstFamily' ? 'start' : 'join';
      navigation.navigate('SignIn', { mode, invite: code, next });
    };
    return (
      <>
        {invite.admitsSignUp ? (
          <Button label={t('invite.signUp')} onPress={() => signIn('signUp')} />
        ) : (
          <Banner tone="info" message={t('invite.hasAccount')} />
        )}
        <Button label={t('invite.signIn')} variant="plain" onPress={() => signIn('signIn')} />
      </>
    );
  }
  if (forCarpool && !family) {
    const createFamily = () => {
      navigation.popTo('CreateFamily');
      // Leaving the screen has just let the invite go.
      holdInvite({ code, server: currentServer() });
    };
    return (
      <>
        <Banner tone="info" message={t('invite.familyFirst')} />
        <Button label={t('invite.createFamily')} onPress={createFamily} />
      </>
    );
  }
  if (forCarpool && !isGuardian) return <Banner message={t('invite.guardiansOnly')} />;
  if (!forCarpool && family)
    return <Banner message={t('invite.alreadyIn', { family: family.name })} />;

  return (
    <>
      {asGuardian && <CheckRow label={t('age.isAdult')} {...form.check('isAdult')} />}
      <ErrorBanner error={form.error} />
      <Button
        label={t(forCarpool ? 'invite.joinCarpool' : 'invite.joinFamily')}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
