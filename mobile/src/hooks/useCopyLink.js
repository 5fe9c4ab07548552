import { setStringAsync } from 'expo-clipboard';
import { useFeedback } from '../context/FeedbackContext';
import { t } from '../i18n';
import { useAction } from './useAction';

export function useCopyLink(url) {
  const { toast } = useFeedback();
  return useAction(async () => {
    if (!(await setStringAsync(url))) throw new Error(t('inviteLink.copyFailed'));
    toast({ title: t('inviteLink.copied') });
  });
}
