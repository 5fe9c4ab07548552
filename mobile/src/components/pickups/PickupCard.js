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
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';

export default function PickupCard({ pickup, onCancelled }) {
  const { member } = useSession();
  const { title, status, tone } = pickupWords(pickup, member.id, useNow());
  const isActive = pickup.state === 'active';
  const cancel = useAction(async () => {
    await cancelPickup(pickup.id);
    await onCancelled();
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
          {isActive && Boolean(pickup.placeName) && (
            <Text variant="supporting">{t('pickup.meetingAt', { place: pickup.placeName })}</Text>
          )}
        </View>
      </View>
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
