import { scheduleUrlInput } from '@family/common/scheduleInputs';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { pickScheduleFile } from '../../utils/pickScheduleFile';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ErrorBanner from '../ui/ErrorBanner';
import Field from '../ui/Field';
import Screen from '../ui/Screen';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';

export default function SourceStep({ onChoose }) {
  const file = useAction(
    async () => {
      const picked = await pickScheduleFile();
      if (picked) await onChoose(picked);
    },
    { inline: true },
  );
  const link = useForm({
    schema: scheduleUrlInput,
    initial: { url: '' },
    onSubmit: ({ url }) => onChoose({ url }),
  });

  return (
    <Screen title={t('schedule.title')}>
      <Text tone="supporting">{t('schedule.intro')}</Text>

      <SectionLabel>{t('schedule.fileHeading')}</SectionLabel>
      <Card>
        <Text variant="supporting">{t('schedule.fileHint')}</Text>
        <ErrorBanner error={file.error} />
        <Button
          label={t('schedule.chooseFile')}
          icon="document-text-outline"
          busy={file.busy}
          disabled={link.busy}
          onPress={file.run}
        />
      </Card>

      <SectionLabel>{t('schedule.linkHeading')}</SectionLabel>
      <Card>
        <Field
          label={t('schedule.linkLabel')}
          hint={t('schedule.linkHint')}
          icon="link-outline"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={link.submit}
          {...link.field('url')}
        />
        <ErrorBanner error={link.error} />
        <Button
          label={t('schedule.readLink')}
          variant="plain"
          busy={link.busy}
          onPress={link.submit}
        />
      </Card>
    </Screen>
  );
}
