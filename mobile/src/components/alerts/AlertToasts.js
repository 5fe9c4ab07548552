import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useOpenAlert } from '../../hooks/useOpenAlert';
import { t } from '../../i18n';
import { onAlertToasts } from '../../tracking/alerts';
import { onNotificationTap } from '../../tracking/notifications';
import { alertLook } from '../../utils/alertLooks';

/** Shows alerts as toasts. Tapping one, or a notification, opens what it is about. */
export default function AlertToasts() {
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const open = useOpenAlert();

  useEffect(() => onNotificationTap(open), [open]);

  useEffect(() => {
    // Alerts that come together, or while one is showing, make one toast that the newest leads.
    let run = [];
    const endRun = () => (run = []);
    return onAlertToasts((alerts) => {
      run = [...run, ...alerts].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
      const { title, body, data } = run.at(-1);
      const count = run.length - 1;
      toast({
        ...alertLook(data.type),
        title,
        message: [body, count > 0 && t('inbox.more', { count })].filter(Boolean).join('\n'),
        onPress: () => (count > 0 ? navigation.navigate('Alerts') : open(data)),
        onGone: endRun,
      });
    });
  }, [toast, navigation, open]);

  return null;
}
