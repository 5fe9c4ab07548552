import { t } from '../../i18n';
import Button from './Button';
import Dialog from './Dialog';

export default function ConfirmDialog({
  title,
  message,
  items,
  confirmLabel,
  cancelLabel,
  danger,
  onAnswer,
}) {
  const decline = () => onAnswer(false);
  return (
    <Dialog visible title={title} message={message} items={items} onDismiss={decline}>
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'main'}
        onPress={() => onAnswer(true)}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={decline} />
    </Dialog>
  );
}
