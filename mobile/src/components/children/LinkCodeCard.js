import { LINK_CODE_LIFETIME_MS } from '@family/common/limits';
import { SECOND } from '@family/common/time';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useAppearance } from '../../context/AppearanceContext';
import { useCopyLink } from '../../hooks/useCopyLink';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { radius, spacing } from '../../theme';
import Button from '../ui/Button';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import Text from '../ui/Text';

const QR_SIZE = 200;

function asCountdown(ms) {
  const seconds = Math.ceil(ms / SECOND);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export default function LinkCodeCard({ name, code: { url, expiresAt } }) {
  const { colors } = useAppearance();
  const leftMs = Math.min(expiresAt - useNow(SECOND), LINK_CODE_LIFETIME_MS);

  const copy = useCopyLink(url);

  if (leftMs <= 0) {
    return (
      <EmptyState
        icon="timer"
        tone="warning"
        title={t('deviceSetup.expiredTitle')}
        message={t('deviceSetup.expiredMessage')}
      />
    );
  }

  return (
    <Card>
      <Text center>{t('deviceSetup.howTo', { name })}</Text>
      <View
        accessible
        role="img"
        aria-label={t('deviceSetup.qrLabel', { name })}
        style={[styles.paper, { backgroundColor: colors.qrPaper }]}
      >
        <QRCode value={url} size={QR_SIZE} color={colors.qrInk} backgroundColor={colors.qrPaper} />
      </View>
      <Text variant="row" role="timer" center style={styles.countdown}>
        {t('deviceSetup.countdown', { time: asCountdown(leftMs) })}
      </Text>
      <Text variant="supporting" center selectable testID="device-link">
        {url}
      </Text>
      <Button variant="link" icon="copy-outline" label={t('inviteLink.copy')} onPress={copy.run} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The white margin is the quiet zone that a scanner needs.
  paper: { alignSelf: 'center', padding: spacing.xl, borderRadius: radius.card },
  countdown: { fontVariant: ['tabular-nums'] },
});
