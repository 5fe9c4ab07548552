import { View } from 'react-native';
import { revokeInvite } from '../../api/invites';
import { useFeedback } from '../../context/FeedbackContext';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { formatMoment } from '../../utils/format';
import Button from '../ui/Button';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionLabel from '../ui/SectionLabel';

export default function OpenInvites({ invites, onShow, onRevoked }) {
  const { confirm, toast } = useFeedback();
  const now = useNow();

  const revoke = useAction(async ({ id }) => {
    const agreed = await confirm({
      title: t('addMember.revokeTitle'),
      message: t('addMember.revokeMessage'),
      confirmLabel: t('addMember.revoke'),
      danger: true,
    });
    if (!agreed) return;
    await revokeInvite(id);
    await onRevoked();
    toast({ title: t('addMember.revoked') });
  });

  if (invites.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('addMember.openInvites')}</SectionLabel>
      <RowGroup>
        {invites.map((invite) => {
          const kind = t(`addMember.inviteFor.${invite.role ?? 'carpool'}`);
          return (
            <Row
              key={invite.id}
              icon={invite.role ? 'mail-open' : 'car'}
              tone="info"
              title={kind}
              subtitle={t('addMember.expires', { when: formatMoment(invite.expiresAt, now) })}
              trailing={
                <View>
                  {Boolean(invite.url) && (
                    <Button
                      variant="link"
                      label={t('addMember.show')}
                      accessibilityLabel={t('addMember.showNamed', { kind })}
                      onPress={() => onShow(invite)}
                    />
                  )}
                  <Button
                    variant="link"
                    label={t('addMember.revoke')}
                    accessibilityLabel={t('addMember.revokeNamed', { kind })}
                    onPress={() => revoke.run(invite)}
                  />
                </View>
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
