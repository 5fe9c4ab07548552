import { isChild } from '@family/common/age';
import { inviteInput } from '@family/common/familyInputs';
import { birthYearField } from '@family/common/inputs';
import { useState } from 'react';
import { createInvite, listInvites } from '../api/invites';
import Banner from '../components/ui/Banner';
import BirthYearFields from '../components/family/BirthYearFields';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import EmptyState from '../components/ui/EmptyState';
import ErrorBanner from '../components/ui/ErrorBanner';
import InviteLink from '../components/family/InviteLink';
import Loaded from '../components/ui/Loaded';
import OpenInvites from '../components/family/OpenInvites';
import Screen from '../components/ui/Screen';
import Segmented from '../components/ui/Segmented';
import Sheet from '../components/ui/Sheet';
import Text from '../components/ui/Text';
import { useSession } from '../context/SessionContext';
import { useForm } from '../hooks/useForm';
import { useNow } from '../hooks/useNow';
import { useResource } from '../hooks/useResource';
import { t } from '../i18n';
import { newId } from '../utils/newId';

const ROLES = ['teen', 'child', 'guardian'];

export default function AddMemberScreen({ navigation }) {
  const { family, isGuardian } = useSession();
  const now = useNow();
  const [role, setRole] = useState('teen');
  const [created, setCreated] = useState(null);
  const [id, setId] = useState(newId);
  const open = useResource(() => (isGuardian ? listInvites() : []), { events: ['family:changed'] });

  const prepare = (typed) => ({ ...typed, id, role, birthYear: Number(typed.birthYear) });
  const form = useForm({
    schema: inviteInput,
    initial: { birthYear: '', hasTurned13: false },
    prepare,
    guard: false,
    async onSubmit(input) {
      setCreated(await createInvite(input));
      setId(newId());
      open.reload();
    },
  });
  const teen = prepare(form.values);
  const tooYoung =
    role === 'teen' && birthYearField.safeParse(teen.birthYear).success && isChild(teen, now);

  function choose(next) {
    setRole(next);
    form.reset();
  }

  if (!isGuardian) {
    return (
      <Screen title={t('addMember.title')}>
        <EmptyState
          icon="lock-closed"
          title={t('addMember.guardiansOnly')}
          message={t('addMember.askGuardian')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('addMember.title')}>
      <Card>
        <Segmented
          label={t('addMember.who')}
          options={ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
          value={role}
          onChange={choose}
        />
        <Text tone="supporting">{t(`addMember.about.${role}`)}</Text>
        {role === 'teen' && <BirthYearFields form={form} />}
        {tooYoung && <Banner tone="info" message={t('addMember.tooYoung')} />}
        <ErrorBanner error={form.error} />
        {role === 'child' || tooYoung ? (
          <Button label={t('addMember.addChild')} onPress={() => navigation.navigate('AddChild')} />
        ) : (
          <Button
            label={t('addMember.createLink')}
            icon="link"
            busy={form.busy}
            onPress={form.submit}
          />
        )}
      </Card>
      <Loaded resource={open}>
        {(invites) => <OpenInvites invites={invites} onShow={setCreated} onRevoked={open.reload} />}
      </Loaded>
      <Sheet
        visible={created !== null}
        title={t('addMember.sendLink')}
        onDismiss={() => setCreated(null)}
      >
        <InviteLink invite={created} message={t('addMember.message', { family: family?.name })} />
      </Sheet>
    </Screen>
  );
}
