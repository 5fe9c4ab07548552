import { StyleSheet, View } from 'react-native';
import { useTrackingStatus } from '../../hooks/useTrackingStatus';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { sharesWhenClosed } from '../../tracking/os/adapter';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';

const LOOKS = {
  starting: { icon: 'time', tone: 'info' },
  live: { icon: 'radio', tone: 'success' },
  burst: { icon: 'locate', tone: 'info' },
  travel: { icon: 'moon', tone: 'accent' },
  rest: { icon: 'moon', tone: 'accent' },
};

/** Tells each person what their own device is doing, and why. */
export default function OwnTrackingCard() {
  const status = useTrackingStatus();
  const look = status && LOOKS[stageOf(status)];
  // When nothing is being shared, a banner says why.
  if (!look) return null;

  const notes = [
    t('tracking.card.minutes', { count: status.preciseMinutes }),
    !sharesWhenClosed && t('tracking.card.pageOnly'),
    status.uploadFailed && !status.starting && t('tracking.card.waitingToUpload'),
  ];
  return (
    <Card style={styles.card}>
      <IconTile {...look} />
      <View style={styles.words} role="status">
        <Text variant="row">{headline(status)}</Text>
        <Text variant="supporting">{notes.filter(Boolean).join(' · ')}</Text>
      </View>
    </Card>
  );
}

function stageOf({ starting, sharing, level, reasons }) {
  if (starting) return 'starting';
  if (sharing !== 'on') return null;
  return reasons.length > 0 ? 'live' : level;
}

function headline({ starting, level, reasons }) {
  if (starting) return t('tracking.card.starting');
  const shared = reasons.find(({ kind }) => kind !== 'watch');
  if (shared) return t(`tracking.card.${shared.kind}`);
  const [first, second] = reasons.map(({ name }) => name);
  if (reasons.length > 2) return t('tracking.card.manyWatchers', { count: reasons.length });
  if (second) return t('tracking.card.twoWatchers', { first, second });
  if (first) return t('tracking.card.oneWatcher', { first });
  if (level === 'live') return t('tracking.card.lingering');
  return t(level === 'burst' ? 'tracking.card.burst' : 'tracking.card.rest');
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  words: { flex: 1 },
});
