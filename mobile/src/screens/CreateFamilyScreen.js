import { codeInput, familyInput } from '@family/common/familyInputs';
import { useState } from 'react';
import { createFamily } from '../api/family';
import RecoveryOffer from '../components/accounts/RecoveryOffer';
import InviteLinkField from '../components/family/InviteLinkField';
import Banner from '../components/ui/Banner';
import Button from '../components/ui/Button';
import CheckRow from '../components/ui/CheckRow';
import ErrorBanner from '../components/ui/ErrorBanner';
import Field from '../components/ui/Field';
import OnboardingFrame from '../components/accounts/OnboardingFrame';
import Segmented from '../components/ui/Segmented';
import { useSession } from '../context/SessionContext';
import { useForm } from '../hooks/useForm';
import { useSignOut } from '../hooks/useSignOut';
import { t } from '../i18n';
import { adultField } from '../utils/confirmations';
import { inviteIn } from '../utils/links';
import { newId } from '../utils/newId';

const confirmedFamilyInput = familyInput.extend({ isAdult: adultField });

export default function CreateFamilyScreen({ navigation }) {
  const { account, refreshSession } = useSession();
  const [way, setWay] = useState('create');
  const [id] = useState(newId);

  const creating = useForm({
    schema: confirmedFamilyInput,
    initial: { name: '', isAdult: false },
    guard: false,
    async onSubmit(input) {
      await createFamily({ ...input, id });
      await refreshSession();
    },
  });
  const joining = useForm({
    schema: codeInput,
    initial: { code: '' },
    prepare: ({ code }) => inviteIn(code),
    guard: false,
    onSubmit: (_, typed) => navigation.navigate('Invite', inviteIn(typed.code)),
  });
  const leave = useSignOut();

  return (
    <OnboardingFrame
      icon="people"
      title={t('createFamily.title', { name: account?.displayName })}
      subtitle={t('createFamily.subtitle')}
      footer={
        <>
          <RecoveryOffer />
          <Button
            variant="link"
            label={t('common.signOut')}
            busy={leave.busy}
            onPress={leave.run}
          />
          <Button
            variant="link"
            label={t('deleteAccount.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </>
      }
    >
      {Boolean(account?.removalReason) && (
        <Banner tone="info" message={t(`createFamily.why.${account.removalReason}`)} />
      )}
      <Segmented
        label={t('createFamily.way')}
        options={['create', 'join'].map((value) => ({ value, label: t(`createFamily.${value}`) }))}
        value={way}
        onChange={setWay}
      />
      {way === 'create' ? (
        <>
          <Field
            label={t('createFamily.name')}
            hint={t('createFamily.nameHint')}
            icon="home-outline"
            autoCapitalize="words"
            onSubmitEditing={creating.submit}
            {...creating.field('name')}
          />
          <CheckRow label={t('age.isAdult')} {...creating.check('isAdult')} />
          <ErrorBanner error={creating.error} />
          <Button label={t('createFamily.submit')} busy={creating.busy} onPress={creating.submit} />
        </>
      ) : (
        <>
          <InviteLinkField
            hint={t('createFamily.linkHint')}
            onSubmitEditing={joining.submit}
            {...joining.field('code')}
          />
          <Button label={t('common.continue')} onPress={joining.submit} />
        </>
      )}
    </OnboardingFrame>
  );
}
