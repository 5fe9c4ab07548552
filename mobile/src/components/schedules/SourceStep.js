import { scheduleUrlInput } from '@family/common/scheduleInputs';
import { fetchLink } from '../../api/scheduleImports';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useResource } from '../../hooks/useResource';
import { t } from '../../i18n';
import { pickScheduleFile } from '../../utils/pickScheduleFile';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ErrorBanner from '../ui/ErrorBanner';
import Field from '../ui/Field';
import Loaded from '../ui/Loaded';
import Screen from '../ui/Screen';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';
import FollowedLink from './FollowedLink';

export default function SourceStep({ carpoolId, onChoose }) {
  const followed = useResource(() => fetchLink(carpoolId), {
    key: carpoolId,
    events: ['carpool:changed'],
  });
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

  const sources = (
    <>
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
    </>
  );

  return (
    <Screen title={t('schedule.title')}>
      <Text tone="supporting">{t('schedule.intro')}</Text>
      <Loaded resource={followed} below={sources}>
        {(data) =>
          data.link && (
            <FollowedLink
              carpoolId={carpoolId}
              link={data.link}
              onRead={() => onChoose({ followed: true, name: data.link.host })}
              onDropped={() => followed.setData({ link: null })}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
