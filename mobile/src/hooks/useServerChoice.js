import { loadCredentials, moveToServer } from '../api/credentials';
import { fetchServerFacts } from '../api/server';
import { canChooseServer, currentServer } from '../api/serverAddress';
import { useFeedback } from '../context/FeedbackContext';
import { t } from '../i18n';
import { hostOf, readServerAddress } from '../utils/links';

/** The server that a link names, if this phone would have to move there. Otherwise null. */
export function otherServer(named) {
  const address = canChooseServer && typeof named === 'string' && readServerAddress(named);
  return address && address !== currentServer() ? address : null;
}

/**
 * Gives `chooseServer(named)`, to call before a link's code is sent anywhere. It shows the host and
 * asks before it calls another server, resolves to false for a no, and rejects with the reason
 * when this phone cannot move there.
 */
export function useServerChoice() {
  const { confirm } = useFeedback();
  return async function chooseServer(named) {
    const address = otherServer(named);
    if (!address) return true;
    const host = hostOf(address);
    if (await loadCredentials()) {
      throw new Error(t('server.signedInElsewhere', { host, current: hostOf(currentServer()) }));
    }
    if (!__DEV__ && !address.startsWith('https://')) throw new Error(t('server.needsHttps'));
    const agreed = await confirm({
      title: t('server.askTitle', { host }),
      message: t('server.askMessage', { host }),
      confirmLabel: t('server.use'),
    });
    if (!agreed) return false;
    const facts = await fetchServerFacts(address).catch(() => null);
    if (!facts?.signUps) throw new Error(t('server.notFound', { host }));
    return moveToServer(address);
  };
}
