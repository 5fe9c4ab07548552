import { StyleSheet, View } from 'react-native';
import Banner from '../components/ui/Banner';
import Button from '../components/ui/Button';
import Emblem from '../components/ui/Emblem';
import IconTile from '../components/ui/IconTile';
import Text from '../components/ui/Text';
import Wash from '../components/ui/Wash';
import { useSession } from '../context/SessionContext';
import { t } from '../i18n';
import { spacing } from '../theme';

const PROMISES = [
  { key: 'map', icon: 'map', tone: 'accent' },
  { key: 'rides', icon: 'car', tone: 'info' },
  { key: 'privacy', icon: 'lock-closed', tone: 'success' },
];

export default function WelcomeScreen({ navigation }) {
  const { revoked } = useSession();
  return (
    <Wash>
      <View style={styles.hero}>
        <Emblem icon="navigate" size={88} />
        <Text
          variant="display"
          role="heading"
          center
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {t('app.name')}
        </Text>
        <Text tone="supporting" center>
          {t('welcome.tagline')}
        </Text>
      </View>
      <View style={styles.promises}>
        {PROMISES.map(({ key, icon, tone }) => (
          <View key={key} style={styles.promise}>
            <IconTile icon={icon} tone={tone} size={40} />
            <View style={styles.words}>
              <Text variant="row">{t(`welcome.${key}.title`)}</Text>
              <Text variant="supporting">{t(`welcome.${key}.detail`)}</Text>
            </View>
          </View>
        ))}
      </View>
      {revoked && <Banner tone="info" message={t('welcome.signedOut')} />}
      <View style={styles.actions}>
        <Button
          label={t('welcome.signUp')}
          onPress={() => navigation.navigate('SignIn', { mode: 'signUp' })}
        />
        <Button
          label={t('welcome.signIn')}
          variant="plain"
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          label={t('welcome.childDevice')}
          variant="link"
          icon="qr-code-outline"
          onPress={() => navigation.navigate('LinkDevice')}
        />
      </View>
      <Text variant="supporting" tone="faint" center>
        {t('app.notEmergency')}
      </Text>
    </Wash>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm },
  name: { marginTop: spacing.md },
  promises: { gap: spacing.lg, paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
  promise: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
  actions: { gap: spacing.md },
});
