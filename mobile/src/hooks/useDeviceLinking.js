import { Platform } from 'react-native';
import { linkDevice } from '../api/children';
import { logFailure } from '../api/logFailure';
import { signOut } from '../api/session';
import { readStored, writeStored } from '../api/storage';
import { useFeedback } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';
import { t } from '../i18n';
import { flushQueue } from '../tracking';
import { newId } from '../utils/newId';
import { useServerChoice } from './useServerChoice';

const REQUEST_KEY = 'linkRequest';

/** Each code gets one secret, which is saved so that a lost reply is mended after a restart too. */
async function requestIdFor(code) {
  const saved = await readStored(REQUEST_KEY);
  if (saved?.code === code) return saved.requestId;
  const requestId = newId();
  await writeStored(REQUEST_KEY, { code, requestId });
  return requestId;
}

/** Gives `link({ code, server })`, and the name of the `holder` whom that would sign out. */
export function useDeviceLinking() {
  const { account, member, startSession } = useSession();
  const { confirm } = useFeedback();
  const chooseServer = useServerChoice();
  const holder = (member ?? account)?.displayName;

  async function link({ code, server }) {
    if (!(await chooseServer(server))) return;
    if (holder && !(await confirm(takeOverQuestion(holder)))) return;
    if (member) await flushQueue().catch(logFailure('upload before linking'));
    const requestId = await requestIdFor(code);
    const { deviceToken } = await linkDevice({ code, requestId, platform: Platform.OS });
    if (account) await signOut().catch(logFailure('sign out before linking'));
    await startSession({ deviceToken });
  }

  return { link, holder };
}

function takeOverQuestion(name) {
  return {
    title: t('linkDevice.takeOverTitle'),
    message: t('linkDevice.inUse', { name }),
    confirmLabel: t('linkDevice.takeOver'),
    danger: true,
  };
}
