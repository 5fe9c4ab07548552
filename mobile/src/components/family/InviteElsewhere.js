import { currentServer } from '../../api/serverAddress';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useServerChoice } from '../../hooks/useServerChoice';
import { t } from '../../i18n';
import { hostOf } from '../../utils/links';
import OnboardingFrame from '../accounts/OnboardingFrame';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';

/** An invite from a server that this phone does not use. Nothing is sent until the person agrees. */
export default function InviteElsewhere({ server }) {
  const { status } = useSession();
  const chooseServer = useServerChoice();
  const move = useAction(() => chooseServer(server), { inline: true });
  const host = hostOf(server);
  return (
    <OnboardingFrame icon="server" title={t('invite.title')} subtitle={t('invite.from', { host })}>
      {status === 'signedOut' ? (
        <>
          <ErrorBanner error={move.error} />
          <Button label={t('common.continue')} busy={move.busy} onPress={move.run} />
        </>
      ) : (
        <Banner
          message={t('server.signedInElsewhere', { host, current: hostOf(currentServer()) })}
        />
      )}
    </OnboardingFrame>
  );
}
