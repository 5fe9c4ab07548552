import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';

/** The map's empty state, laid sideways so that it fits above the tab bar. */
export default function AddSomeoneCard({ onAdd }) {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon="people" size={52} round />
        <View style={styles.words}>
          <Text variant="heading" role="heading" aria-level={2}>
            {t('map.emptyTitle')}
          </Text>
          <Text variant="supporting">{t('map.emptyMessage')}</Text>
        </View>
      </View>
      <Button label={t('map.addSomeone')} icon="person-add" onPress={onAdd} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: 2 },
});
