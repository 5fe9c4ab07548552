import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import Button from '../ui/Button';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';

/** Stands in for the picker's map while that could only show the whole world. */
export default function WhereToStart({ ownPosition, onOpenMap }) {
  return (
    <View style={styles.start}>
      <IconTile icon="location" size={48} round />
      <Text tone="supporting" center>
        {t('placeForm.startHint')}
      </Text>
      <Button
        icon="navigate"
        label={t('placeForm.useMyPosition')}
        busy={ownPosition.busy}
        onPress={ownPosition.run}
      />
      <Button variant="link" label={t('placeForm.openMap')} onPress={onOpenMap} />
    </View>
  );
}

const styles = StyleSheet.create({
  start: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
