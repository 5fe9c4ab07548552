import { openBrowserAsync } from 'expo-web-browser';
import { currentServer } from '../api/serverAddress';
import AccountRows from '../components/accounts/AccountRows';
import Card from '../components/ui/Card';
import FamilyLoaded from '../components/family/FamilyLoaded';
import ReachSettings from '../components/location/ReachSettings';
import OfflineBanner from '../components/ui/OfflineBanner';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Screen from '../components/ui/Screen';
import SectionLabel from '../components/ui/SectionLabel';
import Segmented from '../components/ui/Segmented';
import Text from '../components/ui/Text';
import { useAppearance } from '../context/AppearanceContext';
import { useFamily } from '../context/FamilyContext';
import { useSession } from '../context/SessionContext';
import { useAction } from '../hooks/useAction';
import { t } from '../i18n';
import { shareFromThisDevice } from '../tracking';
import { hostOf } from '../utils/links';

const APPEARANCES = ['dark', 'light', 'system'];

export default function SettingsScreen({ navigation }) {
  const { account, device, member, family, refreshSession } = useSession();
  const { members, loaded, error } = useFamily();
  const { preference, setPreference } = useAppearance();
  const openPolicy = useAction(() => openBrowserAsync(`${currentServer()}/privacy`));
  const share = useAction(async () => {
    await shareFromThisDevice();
    await refreshSession();
  });
  const go = (name, params) => () => navigation.navigate(name, params);
  const sharesHere = member.deviceId === device.id;

  return (
    <Screen title={t('tabs.Settings')}>
      <OfflineBanner />
      <RowGroup>
        <Row
          avatar={member}
          title={member.displayName}
          subtitle={account?.email ?? family.name}
          pill={{ label: t(`roles.${member.role}`) }}
        />
      </RowGroup>

      <SectionLabel>{t('settings.privacy')}</SectionLabel>
      <RowGroup>
        <Row
          icon="eye"
          title={t('settings.visibility')}
          subtitle={t(account ? 'settings.visibilityHint' : 'settings.childVisibilityHint')}
          onPress={go('Visibility')}
        />
        {account && (
          <Row
            icon="phone-portrait"
            tone="success"
            title={t('settings.shareHere')}
            subtitle={t(sharesHere ? 'settings.sharesHere' : 'settings.sharesElsewhere')}
            busy={share.busy}
            onPress={sharesHere ? undefined : share.run}
          />
        )}
        <Row
          icon="document-text"
          tone="info"
          title={t('settings.policy')}
          onPress={openPolicy.run}
        />
      </RowGroup>

      <SectionLabel>{t('settings.thisDevice')}</SectionLabel>
      <ReachSettings />
      <Card>
        <Segmented
          label={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={preference}
          onChange={setPreference}
        />
      </Card>

      <FamilyLoaded compact>
        {account && members.length > 1 && (
          <>
            <SectionLabel>{family.name}</SectionLabel>
            <RowGroup>
              {members
                .filter(({ id }) => id !== member.id)
                .map((other) => (
                  <Row
                    key={other.id}
                    avatar={other}
                    title={other.displayName}
                    subtitle={t(`roles.${other.role}`)}
                    onPress={go('MemberDetail', { memberId: other.id })}
                  />
                ))}
            </RowGroup>
          </>
        )}
      </FamilyLoaded>

      {/* These wait for the list above, which would move them from under a finger. */}
      {account && (loaded || error) && (
        <>
          <SectionLabel>{t('settings.account')}</SectionLabel>
          <AccountRows />
        </>
      )}
      <Text variant="supporting" center selectable>
        {t('server.current', { host: hostOf(currentServer()) })}
      </Text>
      <Text variant="supporting" center>
        {t('app.notEmergency')}
      </Text>
    </Screen>
  );
}
