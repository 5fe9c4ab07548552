import { useEffect } from 'react';
import { previewInvite } from '../api/invites';
import Button from '../components/ui/Button';
import InviteAnswer from '../components/family/InviteAnswer';
import Loaded from '../components/ui/Loaded';
import OnboardingFrame from '../components/accounts/OnboardingFrame';
import OpenInAppButton from '../components/accounts/OpenInAppButton';
import Text from '../components/ui/Text';
import { useResource } from '../hooks/useResource';
import { t } from '../i18n';
import { holdInvite } from '../navigation/heldInvite';

export default function InviteScreen({ navigation, route }) {
  const { code } = route.params;
  const preview = useResource(() => previewInvite(code), { key: code });

  useEffect(() => holdInvite(null), []);

  if (preview.error?.code?.startsWith('CODE_')) {
    return (
      <OnboardingFrame
        icon="mail-unread"
        title={t('invite.refused')}
        subtitle={preview.error.message}
      >
        <Text center>{t('invite.askAgain')}</Text>
        <Button label={t('common.close')} variant="plain" onPress={navigation.goBack} />
      </OnboardingFrame>
    );
  }

  const invite = preview.data;
  const kind = invite && (invite.role ?? 'carpool');
  const names = { family: invite?.familyName, carpool: invite?.carpoolName };
  return (
    <OnboardingFrame
      icon={kind === 'carpool' ? 'car' : 'mail-open'}
      title={invite ? t(`invite.${kind}.title`, names) : t('invite.title')}
      subtitle={invite && t(`invite.${kind}.subtitle`, names)}
      footer={<OpenInAppButton path={`join/${encodeURIComponent(code)}`} />}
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
