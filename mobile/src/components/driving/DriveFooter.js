import { queueDone } from '../../api/rides';
import { useFeedback } from '../../context/FeedbackContext';
import { useAction } from '../../hooks/useAction';
import { useLegActions } from '../../hooks/useLegActions';
import { t } from '../../i18n';
import { isStillRiding, opensAt, riderNames } from '../../utils/rideWords';
import Button from '../ui/Button';
import Text from '../ui/Text';

/** Release before a drive begins, and Done once it has. */
export default function DriveFooter({ leg, onTap, onReleased }) {
  const { confirm } = useFeedback();
  const act = useLegActions(leg, onReleased);
  const unmarked = leg.riders.filter(isStillRiding);

  const finishing = useAction(async () => {
    const agreed =
      unmarked.length === 0 ||
      (await confirm({
        title: t('drive.doneTitle'),
        message: t('drive.doneMessage', { names: riderNames(unmarked) }),
        confirmLabel: t('drive.doneConfirm'),
      }));
    if (agreed) onTap(await queueDone(leg));
  });

  if (leg.state === 'live') {
    const variant = unmarked.length === 0 ? 'main' : 'plain';
    return <Button variant={variant} label={t('drive.done')} onPress={finishing.run} />;
  }
  return (
    <>
      <Text variant="supporting" center>
        {t('drive.marksOpenAt', { time: opensAt(leg) })}
      </Text>
      <Button
        variant="plain"
        label={t('legs.actions.release')}
        onPress={() => act(leg, 'release')}
      />
    </>
  );
}
