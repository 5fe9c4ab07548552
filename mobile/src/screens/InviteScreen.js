import { useEffect } from 'react';
import { previewInvite } from '../api/invites';
import OnboardingFrame from '../components/accounts/OnboardingFrame';
import OpenInAppButton from '../components/accounts/OpenInAppButton';
import RecoveryOffer from '../components/accounts/RecoveryOffer';
import InviteAnswer from '../components/family/InviteAnswer';
import InviteElsewhere from '../components/family/InviteElsewhere';
import Button from '../components/ui/Button';
import Loaded from '../components/ui/Loaded';
import Text from '../components/ui/Text';
import { holdInvite } from '../context/heldInvite';
import { useSession } from '../context/SessionContext';
import { useResource } from '../hooks/useResource';
import { useCurrentServer } from '../hooks/useServer';
import { otherServer } from '../hooks/useServerChoice';
import { t } from '../i18n';
import { inviteIn } from '../utils/links';

export default function InviteScreen({ navigation, route }) {
  const { code } = inviteIn(`/join/${route.params.code}`);
  const current = useCurrentServer();
  const server = route.params.server ?? current;
  const elsewhere = otherServer(server);

  useEffect(() => {
    holdInvite({ code, server });
    return navigation.addListener('beforeRemove', () => holdInvite(null));
  }, [navigation, code, server]);

  if (elsewhere) return <InviteElsewhere server={elsewhere} />;
  return <InviteHere code={code} navigation={navigation} />;
}

function InviteHere({ code, navigation }) {
  const preview = useResource(() => previewInvite(code), { key: code });
  const invite = preview.data;
  const kind = invite?.kind;
  const names = { family: invite?.familyName, carpool: invite?.carpoolName };
  const openInApp = <OpenInAppButton path={`join/${encodeURIComponent(code)}`} />;

  if (preview.error?.code?.startsWith('CODE_')) {
    return <InviteRefused error={preview.error} navigation={navigation} footer={openInApp} />;
  }
  if (invite?.joined) {
    const { carpoolId } = invite;
    const goOn = () =>
      carpoolId ? navigation.replace('CarpoolDetail', { carpoolId }) : navigation.goBack();
    return (
      <OnboardingFrame
        icon="checkmark-circle"
        title={t(`invite.${kind}.joined`, names)}
        subtitle={t('invite.nothingToDo')}
        footer={openInApp}
      >
        <Button label={t('common.continue')} onPress={goOn} />
      </OnboardingFrame>
    );
  }
  return (
    <OnboardingFrame
      icon={kind === 'carpool' ? 'car' : 'mail-open'}
      title={invite ? t(`invite.${kind}.title`, names) : t('invite.title')}
      subtitle={invite && t(`invite.${kind}.subtitle`, names)}
      footer={
        invite && (
          <>
            <RecoveryOffer />
            {openInApp}
          </>
        )
      }
    >
      <Loaded resource={preview}>
        {() => (
          <>
            <Text>{t(`invite.${kind}.sharing`)}</Text>
            <InviteAnswer invite={invite} code={code} />
          </>
        )}
      </Loaded>
    </OnboardingFrame>
  );
}

function InviteRefused({ error, navigation, footer }) {
  const { status } = useSession();
  // Whoever opens a used link on a new phone is most likely the one who used it.
  const maySignIn = status === 'signedOut' && error.code === 'CODE_USED';
  return (
    <OnboardingFrame
      icon="mail-unread"
      title={t('invite.refused')}
      subtitle={maySignIn ? t('invite.used') : error.message}
      footer={maySignIn && footer}
    >
      <Text center>{t(maySignIn ? 'invite.usedByYou' : 'invite.askAgain')}</Text>
      {maySignIn && (
        <Button label={t('welcome.signIn')} onPress={() => navigation.navigate('SignIn')} />
      )}
      <Button label={t('common.close')} variant="plain" onPress={navigation.goBack} />
    </OnboardingFrame>
  );
}
