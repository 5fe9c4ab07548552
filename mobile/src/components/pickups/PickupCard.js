import { StyleSheet, View } from 'react-native';
import { cancelPickup } from '../../api/pickups';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { pickupWords } from '../../utils/pickupWords';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';
import PickupTarget from './PickupTarget';
import TargetChoices from './TargetChoices';
import UpdateReceipts from './UpdateReceipts';

export default function PickupCard({ pickup, onChanged, onDismiss }) {
  const { member } = useSession();
  const now = useNow();
  const { title, status, detail, tone } = pickupWords(pickup, member.id, now);
  const isActive = pickup.state === 'active';
  const cancel = useAction(async () => {
    await cancelPickup(pickup.id);
    await onChanged();
  });

  return (
    <Card testID="pickup-card">
      <View style={styles.summary}>
        <IconTile icon="car" tone={tone} size={48} />
        <View style={styles.words}>
          <Text variant="row">{title}</Text>
          <Text variant="heading" tone={tone} aria-live="polite">
            {status}
          </Text>
          {Boolean(detail) && <Text variant="supporting">{detail}</Text>}
        </View>
        {!isActive && (
          <IconButton
            icon="close"
            label={`${t('common.dismiss')}: ${title}`}
            onPress={() => onDismiss(pickup.id)}
          />
        )}
      </View>
      {isActive && pickup.driverMemberId === member.id && (
        <>
          {pickup.target ? (
            <PickupTarget pickup={pickup} now={now} />
          ) : (
            <TargetChoices pickup={pickup} now={now} onChanged={onChanged} />
          )}
          <UpdateReceipts pickup={pickup} />
        </>
      )}
      {isActive && (
        <Button
          variant="plain"
          label={t('pickup.cancel')}
          busy={cancel.busy}
          onPress={cancel.run}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: 2 },
});
