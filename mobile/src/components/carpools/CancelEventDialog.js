import { useState } from 'react';
import { actOnEvent } from '../../api/carpools';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { eventLabel } from '../../utils/carpoolTimes';
import Button from '../ui/Button';
import Dialog from '../ui/Dialog';
import Field from '../ui/Field';

export default function CancelEventDialog({ event, timeZone, onCancelled, onDismiss }) {
  const [typed, setTyped] = useState('');
  const reason = typed.trim();
  const cancel = useAction(
    async () => {
      await actOnEvent(event.id, 'cancel', reason ? { reason } : {});
      await onCancelled();
      onDismiss();
    },
    { inline: true },
  );

  return (
    <Dialog
      visible
      title={t('cancelEvent.title')}
      message={t('cancelEvent.message', { label: eventLabel(event, timeZone) })}
      // A tap outside, made to close the keyboard, must not lose the reason.
      onDismiss={() => !reason && onDismiss()}
    >
      <Field
        autoFocus
        label={t('cancelEvent.reason')}
        placeholder={t('cancelEvent.reasonExample')}
        value={typed}
        error={cancel.error?.message}
        onChangeText={setTyped}
      />
      <Button
        variant="danger"
        label={t('cancelEvent.confirm')}
        busy={cancel.busy}
        onPress={cancel.run}
      />
      <Button variant="plain" label={t('legs.questions.no')} onPress={onDismiss} />
    </Dialog>
  );
}
