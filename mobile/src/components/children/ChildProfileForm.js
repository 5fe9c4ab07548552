import { childProfileInput } from '@family/common/childInputs';
import { useNavigation } from '@react-navigation/native';
import { editChild } from '../../api/children';
import { useFamily } from '../../context/FamilyContext';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import BirthYearFields from '../family/BirthYearFields';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ErrorBanner from '../ui/ErrorBanner';
import Field from '../ui/Field';
import Screen from '../ui/Screen';

export default function ChildProfileForm({ child }) {
  const navigation = useNavigation();
  const { refreshFamily } = useFamily();
  const form = useForm({
    schema: childProfileInput,
    initial: { displayName: child.displayName, birthYear: String(child.birthYear) },
    prepare: (typed) => ({ ...typed, birthYear: Number(typed.birthYear) }),
    async onSubmit(_input, _typed, changes) {
      await editChild(child.id, changes);
      await refreshFamily();
      navigation.goBack();
    },
  });

  return (
    <Screen title={t('child.editTitle')}>
      <Card>
        <Field label={t('child.firstName')} icon="person-outline" {...form.field('displayName')} />
        <BirthYearFields form={form} />
        <ErrorBanner error={form.error} />
        <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
      </Card>
    </Screen>
  );
}
