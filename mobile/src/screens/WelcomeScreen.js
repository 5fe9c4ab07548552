import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { canChooseServer } from '../api/serverAddress';
import ServerSheet from '../components/accounts/ServerSheet';
import Banner from '../components/ui/Banner';
import Button from '../components/ui/Button';
import Emblem from '../components/ui/Emblem';
import IconTile from '../components/ui/IconTile';
import Text from '../components/ui/Text';
import Wash from '../components/ui/Wash';
import { useSession } from '../context/SessionContext';
import { useCurrentServer } from '../hooks/useServer';
import { t } from '../i18n';
import { spacing } from '../theme';
import { hostOf, routeForLink } from '../utils/links';

const PROMISES = [
  { key: 'map', icon: 'map', tone: 'accent' },
  { key: 'rides', icon: 'car', tone: 'info' },
  { key: 'privacy', icon: 'lock-closed', tone: 'success' },
];

export default function WelcomeScreen({ navigation }) {
  const { revoked } = useSession();
  const server = useCurrentServer();
  // While the server is being asked for, this holds the screen to open next, if there is one.
  const [asking, setAsking] = useState(null);

  function openSignIn(params) {
    if (server) navigation.navigate('SignIn', params);
    else setAsking({ next: { name: 'SignIn', params } });
  }

  function goOn(link) {
    const next = link ? routeForLink(link) : asking.next;
    setAsking(null);
    if (next) navigation.navigate(next.name, next.params);
  }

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
        <Button label={t('welcome.signUp')} onPress={() => openSignIn({ mode: 'signUp' })} />
        <Button label={t('welcome.signIn')} variant="plain" onPress={() => openSignIn()} />
        <Button
          label={t('welcome.childDevice')}
          variant="link"
          icon="qr-code-outline"
          onPress={() => navigation.navigate('LinkDevice')}
        />
        {canChooseServer && (
          <Button
            label={server ? t('server.current', { host: hostOf(server) }) : t('server.choose')}
            variant="link"
            icon="server-outline"
            onPress={() => setAsking({})}
          />
        )}
      </View>
      <ServerSheet visible={asking !== null} onChosen={goOn} onDismiss={() => setAsking(null)} />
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
