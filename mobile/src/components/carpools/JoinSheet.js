import { codeInput } from '@family/common/familyInputs';
import { useNavigation } from '@react-navigation/native';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { inviteIn } from '../../utils/links';
import InviteLinkField from '../family/InviteLinkField';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';

export default function JoinSheet({ visible, onDismiss }) {
  const navigation = useNavigation();
  const form = useForm({
    schema: codeInput,
    initial: { code: '' },
    prepare: ({ code }) => inviteIn(code),
    guard: false,
    onSubmit(_, typed) {
      onDismiss();
      navigation.navigate('Invite', inviteIn(typed.code));
    },
  });
  return (
    <Sheet visible={visible} title={t('carpools.join')} onDismiss={onDismiss}>
      <InviteLinkField
        label={t('carpools.inviteLink')}
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <Button label={t('common.continue')} onPress={form.submit} />
    </Sheet>
  );
}
