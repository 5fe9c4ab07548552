import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { createCarpoolInvite, removeCarpoolFamily } from '../../api/carpools';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { newId } from '../../utils/newId';
import Button from '../ui/Button';
import InviteLink from '../family/InviteLink';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Sheet from '../ui/Sheet';

export default function CarpoolFamilies({ carpool, onChanged }) {
  const navigation = useNavigation();
  const { family: own } = useSession();
  const { confirm } = useFeedback();
  const [invite, setInvite] = useState(null);
  const organizes = carpool.organizerFamilyId === own.id;

  // The id is kept until a reply comes, so that trying again makes no second link.
  const [inviteId, setInviteId] = useState(newId);
  const createInvite = useAction(async () => {
    setInvite(await createCarpoolInvite(carpool.id, inviteId));
    setInviteId(newId());
  });
  const remove = useAction(async ({ id, name }) => {
    const question = {
      title: t('carpools.removeTitle', { name }),
      message: t('carpools.removeMessage'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('common.remove'), danger: true }))) return;
    await removeCarpoolFamily(carpool.id, id);
    await onChanged();
  });
  const leave = useAction(async () => {
    const effect =
      carpool.families.length === 1 ? 'alone' : organizes ? 'organizer' : 'participant';
    const question = {
      title: t('carpools.leaveTitle', { name: carpool.name }),
      message: t(`carpools.leaveEffects.${effect}`),
    };
    if (!(await confirm({ ...question, confirmLabel: t('carpools.leaveConfirm'), danger: true })))
      return;
    await removeCarpoolFamily(carpool.id, own.id);
    navigation.popTo('Tabs', { screen: 'Carpools' });
  });

  return (
    <>
      <RowGroup>
        {carpool.families.map((family) => (
          <Row
            key={family.id}
            icon="home"
            tone="info"
            title={family.name}
            subtitle={t('carpools.drives', { count: family.drives })}
            pill={
              family.id === carpool.organizerFamilyId
                ? { label: t('carpools.organizer') }
                : undefined
            }
            trailing={
              organizes &&
              family.id !== own.id && (
                <Button
                  variant="danger"
                  compact
                  label={t('common.remove')}
                  accessibilityLabel={`${t('common.remove')} ${family.name}`}
                  onPress={() => remove.run(family)}
                />
              )
            }
          />
        ))}
        {organizes && (
          <Row
            icon="link"
            title={t('carpools.invite')}
            busy={createInvite.busy}
            onPress={createInvite.run}
          />
        )}
      </RowGroup>
      <RowGroup>
        <Row
          icon="exit"
          tone="danger"
          title={t('carpools.leave')}
          busy={leave.busy}
          onPress={leave.run}
        />
      </RowGroup>
      <Sheet
        visible={invite !== null}
        title={t('carpools.inviteTitle')}
        onDismiss={() => setInvite(null)}
      >
        <InviteLink invite={invite} message={t('carpools.inviteMessage', { name: carpool.name })} />
      </Sheet>
    </>
  );
}
