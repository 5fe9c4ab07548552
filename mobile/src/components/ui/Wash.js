import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { column, spacing } from '../../theme';
import KeyboardFrame from './KeyboardFrame';

/** The scrolling violet ground under every screen that comes before the family's map. */
export default function Wash({ children }) {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const padding = useScreenPadding();
  return (
    <LinearGradient colors={colors.wash} style={[styles.wash, { paddingTop: insets.top }]}>
      <KeyboardFrame>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, padding]}
        >
          {children}
        </ScrollView>
      </KeyboardFrame>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  wash: { flex: 1 },
  content: {
    ...column,
    maxWidth: 440,
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xl,
  },
});
