import { useNavigation } from '@react-navigation/native';
import { removeMember } from '../../api/family';
import { useFamily } from '../../context/FamilyContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useSignOut } from '../../hooks/useSignOut';
import { t } from '../../i18n';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

export default function AccountRows() {
  const navigation = useNavigation();
  const { account, member, family, refreshSession } = useSession();
  const { members, loaded } = useFamily();
  const { confirm } = useFeedback();
  const signOut = useSignOut();
  const leave = useAction(async () => {
    const agreed = await confirm({
      title: t('settings.leaveTitle', { family: family.name }),
      message: t(members.length > 1 ? 'settings.leaveMessage' : 'settings.leaveAloneMessage'),
      confirmLabel: t('settings.leaveConfirm'),
      danger: true,
    });
    if (!agreed) return;
    await removeMember(member.id);
    await refreshSession();
  });
  const go = (name) => () => navigation.navigate(name);

  return (
    <RowGroup>
      <Row icon="key" title={t('password.title')} onPress={go('Password')} />
      <Row
        icon="help-buoy"
        tone={account.hasRecoveryCode ? 'success' : 'warning'}
        title={t('recoveryCode.title')}
        subtitle={t(account.hasRecoveryCode ? 'recoveryCode.hasOne' : 'recoveryCode.hasNone')}
        onPress={go('RecoveryCode')}
      />
      <Row
        icon="log-out"
        tone="danger"
        title={t('common.signOut')}
        busy={signOut.busy}
        onPress={signOut.run}
      />
      {loaded && (
        <Row
          icon="exit"
          tone="danger"
          title={t('settings.leave')}
          busy={leave.busy}
          onPress={leave.run}
        />
      )}
      <Row
        icon="trash"
        tone="danger"
        title={t('deleteAccount.title')}
        onPress={go('DeleteAccount')}
      />
    </RowGroup>
  );
}
