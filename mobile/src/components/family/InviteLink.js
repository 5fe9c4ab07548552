import { Platform, Share, StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useAction } from '../../hooks/useAction';
import { useCopyLink } from '../../hooks/useCopyLink';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { radius, spacing } from '../../theme';
import { formatMoment } from '../../utils/format';
import Button from '../ui/Button';
import Text from '../ui/Text';

export default function InviteLink({ invite, message }) {
  const { colors } = useAppearance();
  const now = useNow();
  const canShare = Platform.OS !== 'web' || 'share' in navigator;

  const copy = useCopyLink(invite.url);
  const share = useAction(async () => {
    try {
      await Share.share({ message: `${message} ${invite.url}` });
    } catch (error) {
      // A browser reports a closed share sheet as an error.
      if (error.name !== 'AbortError') throw error;
    }
  });

  return (
    <View style={styles.link}>
      <View style={[styles.box, { backgroundColor: colors.field, borderColor: colors.hairline }]}>
        <Text variant="supporting" tone="accent" selectable testID="invite-url">
          {invite.url}
        </Text>
      </View>
      <Text variant="supporting">
        {t('inviteLink.terms', { when: formatMoment(invite.expiresAt, now) })}
      </Text>
      {canShare && (
        <Button label={t('inviteLink.share')} icon="share-outline" onPress={share.run} />
      )}
      <Button
        label={t('inviteLink.copy')}
        icon="copy-outline"
        variant={canShare ? 'plain' : 'main'}
        onPress={copy.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  link: { gap: spacing.md },
  box: { padding: spacing.md, borderRadius: radius.field, borderWidth: 1 },
});
