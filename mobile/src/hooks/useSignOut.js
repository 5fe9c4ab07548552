import { signOut } from '../api/session';
import { useFeedback } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';
import { t } from '../i18n';
import { flushQueue } from '../tracking';
import { useAction } from './useAction';

/** Uploads the queue first, and asks before anything is discarded or left signed in on the server. */
export function useSignOut() {
  const { endSession } = useSession();
  const { confirm } = useFeedback();
  const ask = (message) =>
    confirm({
      title: t('signOut.title'),
      message,
      confirmLabel: t('signOut.anyway'),
      danger: true,
    });

  return useAction(async () => {
    const count = await flushQueue();
    if (count > 0 && !(await ask(t('signOut.unsent', { count })))) return;
    try {
      await signOut();
    } catch {
      if (count === 0 && !(await ask(t('signOut.unreachable')))) return;
    }
    await endSession();
  });
}
