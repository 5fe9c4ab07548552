import { useNavigation } from '@react-navigation/native';
import { removeMember } from '../../api/family';
import { useFamily } from '../../context/FamilyContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

export default function RemoveMemberRow({ member }) {
  const navigation = useNavigation();
  const { me, refreshFamily } = useFamily();
  const { confirm, toast } = useFeedback();
  const name = member.displayName;

  const remove = useAction(async () => {
    const question = {
      title: t('removeMember.title', { name }),
      message: t('removeMember.message'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('common.remove'), danger: true }))) return;
    await removeMember(member.id);
    navigation.popTo('Tabs');
    toast({ title: t('removeMember.done', { name }) });
    await refreshFamily();
  });

  if (!mayRemove(me, member)) return null;
  return (
    <RowGroup>
      <Row
        icon="person-remove"
        tone="danger"
        title={t('removeMember.action')}
        busy={remove.busy}
        onPress={remove.run}
      />
    </RowGroup>
  );
}

/** A guardian removes a teen or a later guardian. A child is deleted from their data screen. */
function mayRemove(me, member) {
  if (me?.role !== 'guardian') return false;
  return member.role === 'teen' || (member.role === 'guardian' && member.createdAt > me.createdAt);
}
