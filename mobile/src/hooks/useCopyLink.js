import { setStringAsync } from 'expo-clipboard';
import { useFeedback } from '../context/FeedbackContext';
import { t } from '../i18n';
import { useAction } from './useAction';

/** `words` is the group of texts that has a `copied` and a `copyFailed` for this kind of thing. */
export function useCopy(text, words) {
  const { toast } = useFeedback();
  return useAction(async () => {
    if (!(await setStringAsync(text))) throw new Error(t(`${words}.copyFailed`));
    toast({ title: t(`${words}.copied`) });
  });
}

export function useCopyLink(url) {
  return useCopy(url, 'inviteLink');
}
