import { newChildInput } from '@family/common/childInputs';
import { useState } from 'react';
import { addChild } from '../api/children';
import BirthYearFields from '../components/family/BirthYearFields';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import ErrorBanner from '../components/ui/ErrorBanner';
import Field from '../components/ui/Field';
import Screen from '../components/ui/Screen';
import Text from '../components/ui/Text';
import { useFamily } from '../context/FamilyContext';
import { useForm } from '../hooks/useForm';
import { t } from '../i18n';
import { newId } from '../utils/newId';

export default function AddChildScreen({ navigation }) {
  const { refreshFamily } = useFamily();
  // The id is made here, so that sending again after a lost reply adds no twin.
  const [id] = useState(newId);
  const form = useForm({
    schema: newChildInput,
    initial: { displayName: '', birthYear: '', hasTurned13: false },
    prepare: (typed) => ({ ...typed, id, birthYear: Number(typed.birthYear) }),
    async onSubmit(input) {
      await addChild(input);
      await refreshFamily();
      navigation.replace('Consent', { memberId: id });
    },
  });

  return (
    <Screen title={t('child.addTitle')}>
      <Card>
        <Field
          label={t('child.firstName')}
          icon="person-outline"
          autoCapitalize="words"
          autoComplete="off"
          {...form.field('displayName')}
        />
        <BirthYearFields form={form} />
        <ErrorBanner error={form.error} />
        <Button label={t('common.continue')} busy={form.busy} onPress={form.submit} />
      </Card>
      <Text variant="supporting" center>
        {t('child.addHint')}
      </Text>
    </Screen>
  );
}
