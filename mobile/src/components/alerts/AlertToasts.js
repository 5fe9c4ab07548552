import { useEffect } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { t } from '../../i18n';
import { onAlertToasts } from '../../tracking/alerts';

export default function AlertToasts() {
  const { toast } = useFeedback();

  useEffect(
    () =>
      onAlertToasts((alerts) => {
        // Alerts that piled up while the app was closed make one toast, led by the newest.
        const [newest, ...older] = [...alerts].sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
        const more =
          older.length > 0 ? `\n${t('tracking.moreAlerts', { count: older.length })}` : '';
        toast({
          title: newest.title,
          message: newest.body + more,
          tone: 'accent',
          icon: 'notifications',
        });
      }),
    [toast],
  );

  return null;
}
