import { dropLink } from '../../api/scheduleImports';
import { useFeedback } from '../../context/FeedbackContext';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { formatAgo } from '../../utils/format';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ErrorBanner from '../ui/ErrorBanner';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';

export default function FollowedLink({ carpoolId, link, onRead, onDropped }) {
  const now = useNow();
  const { confirm } = useFeedback();
  const read = useAction(onRead, { inline: true });
  const drop = useAction(async () => {
    const question = {
      title: t('followedLink.dropTitle', { host: link.host }),
      message: t('followedLink.dropMessage'),
      confirmLabel: t('followedLink.dropConfirm'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await dropLink(carpoolId);
    onDropped();
  });

  return (
    <>
      <SectionLabel>{t('followedLink.heading')}</SectionLabel>
      <Card>
        <Text variant="row">{link.host}</Text>
        <Text variant="supporting">
          {t('followedLink.lastRead', { ago: formatAgo(link.lastReadAt, now) })}
        </Text>
        {Boolean(link.failingSince) && <Banner message={t('followedLink.failing')} />}
        <ErrorBanner error={read.error} />
        <Button
          variant="plain"
          label={t('followedLink.read')}
          busy={read.busy}
          onPress={read.run}
        />
        <Button variant="link" label={t('followedLink.drop')} busy={drop.busy} onPress={drop.run} />
      </Card>
    </>
  );
}
