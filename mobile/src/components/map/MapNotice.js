import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Text from '../ui/Text';

/** Says why a map cannot be drawn, in the middle of the part that `insets` leave uncovered. */
export default function MapNotice({ message, insets }) {
  return (
    <View style={[styles.notice, insets]}>
      <Text tone="supporting" center>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', left: spacing.xl, right: spacing.xl, justifyContent: 'center' },
});
