import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { radius, spacing } from '../../theme';
import BackButton from '../ui/BackButton';
import Card from '../ui/Card';
import Emblem from '../ui/Emblem';
import Text from '../ui/Text';
import Wash from '../ui/Wash';

export default function OnboardingFrame({ icon, title, subtitle, footer, children }) {
  const { colors } = useAppearance();
  return (
    <Wash>
      <View style={styles.back}>
        <BackButton />
      </View>
      <View style={styles.heading}>
        <Emblem icon={icon} />
        <Text variant="title" role="heading" center style={styles.title}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text tone="supporting" center>
            {subtitle}
          </Text>
        )}
      </View>
      {children && <Card style={[styles.card, { backgroundColor: colors.glass }]}>{children}</Card>}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Wash>
  );
}

const styles = StyleSheet.create({
  back: { position: 'absolute', top: spacing.md, left: spacing.lg, zIndex: 1 },
  heading: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  title: { marginTop: spacing.md },
  card: { gap: spacing.lg, padding: 20, borderRadius: radius.dialog },
  footer: { gap: spacing.xs },
});
