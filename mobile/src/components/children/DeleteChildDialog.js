import { confirmsName } from '@family/common/childInputs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { deleteChild } from '../../api/children';
import { useFamily } from '../../context/FamilyContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import Button from '../ui/Button';
import Dialog from '../ui/Dialog';
import ErrorBanner from '../ui/ErrorBanner';
import Field from '../ui/Field';

export default function DeleteChildDialog({ child, onDismiss }) {
  const navigation = useNavigation();
  const { refreshFamily } = useFamily();
  const { toast } = useFeedback();
  const [typed, setTyped] = useState('');
  const name = child.displayName;

  const erase = useAction(
    async () => {
      await deleteChild(child.id, typed);
      toast({ title: t('childData.deleted', { name }) });
      navigation.popTo('Tabs', { screen: 'Map' });
      await refreshFamily();
    },
    { inline: true },
  );

  return (
    <Dialog
      visible
      title={t('childData.deleteTitle', { name })}
      message={t('childData.deleteMessage')}
      onDismiss={onDismiss}
    >
      <Field
        label={t('childData.typeName', { name })}
        autoCorrect={false}
        autoComplete="off"
        value={typed}
        onChangeText={setTyped}
      />
      <ErrorBanner error={erase.error} />
      <Button
        label={t('childData.deleteForGood')}
        variant="danger"
        disabled={!confirmsName(typed, name)}
        busy={erase.busy}
        onPress={erase.run}
      />
      <Button label={t('common.cancel')} variant="plain" onPress={onDismiss} />
    </Dialog>
  );
}
