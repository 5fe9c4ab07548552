import { StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useHasStreets } from '../../hooks/useHasStreets';
import { t } from '../../i18n';
import { radius, spacing } from '../../theme';
import Text from '../ui/Text';

/** Explains the browser's blank map. It has no button, since banners that load later move it. */
export default function NoStreetsBanner() {
  const { colors } = useAppearance();
  if (useHasStreets() !== false) return null;
  return (
    <Text variant="supporting" style={[styles.note, { backgroundColor: colors.card }]}>
      {t('map.noStreets')}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.field },
});
