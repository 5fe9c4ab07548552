import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { spacing } from '../../theme';
import Card from './Card';

export default function RowGroup({ children }) {
  const { colors } = useAppearance();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.hairline, { backgroundColor: colors.hairline }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  hairline: { height: 1, marginLeft: spacing.lg },
});
