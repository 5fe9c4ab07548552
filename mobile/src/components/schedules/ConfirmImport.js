import { LEGS_PER_EVENT } from '@family/common/schedules';
import { useNavigation } from '@react-navigation/native';
import { followLink, importSchedule } from '../../api/scheduleImports';
import { useFeedback } from '../../context/FeedbackContext';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';

function outcomeOf({ events, changes }, link) {
  if (changes.length > 0) return ['changes', { count: changes.length + events.length }];
  if (events.length > 0) return ['legs', { count: events.length * LEGS_PER_EVENT }];
  return [link ? 'follow' : 'nothing'];
}

/** The buttons under a preview. Confirming applies what is `ticked`, and follows any `link`. */
export default function ConfirmImport({
  carpoolId,
  preview,
  ticked,
  link,
  onReadAgain,
  onStartOver,
}) {
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const [outcome, counted] = outcomeOf(ticked, link);
  const readAgain = useAction(onReadAgain);
  const confirm = useAction(
    async () => {
      await importSchedule(carpoolId, {
        ...ticked,
        source: preview.source,
        rowsFailed: preview.failed.length,
      });
      if (link) await followLink(carpoolId, { ...link, version: preview.version });
      toast({ title: t(`schedule.done.${outcome}`, counted) });
      navigation.popTo('CarpoolDetail', { carpoolId });
    },
    { inline: true },
  );
  const isStale = confirm.error?.code === 'PREVIEW_STALE';
  const action = isStale ? readAgain : confirm;

  return (
    <>
      <ErrorBanner error={confirm.error} />
      <Button
        label={isStale ? t('schedule.readAgain') : t(`schedule.confirm.${outcome}`, counted)}
        busy={action.busy}
        disabled={outcome === 'nothing' && !isStale}
        onPress={action.run}
      />
      <Button
        label={t('schedule.startOver')}
        variant="link"
        disabled={confirm.busy}
        onPress={onStartOver}
      />
    </>
  );
}
