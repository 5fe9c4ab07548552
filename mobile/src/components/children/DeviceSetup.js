import { useNavigation } from '@react-navigation/native';
import { useLinkCode } from '../../hooks/useLinkCode';
import { t } from '../../i18n';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import ErrorBanner from '../ui/ErrorBanner';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import LinkCodeCard from './LinkCodeCard';

const LOOKS = {
  linked: { icon: 'checkmark-circle', tone: 'success' },
  noConsent: { icon: 'hand-left', tone: 'warning' },
  replaced: { icon: 'swap-horizontal', tone: 'warning' },
  cancelled: { icon: 'close-circle', tone: 'warning' },
};

export default function DeviceSetup({ child, isAfterConsent }) {
  const navigation = useNavigation();
  const { code, make, outcome, words } = useLinkCode(child, navigation.goBack);

  const wayOn = {
    linked: {
      label: t('deviceSetup.toMap'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
    },
    noConsent: {
      label: t('deviceSetup.toConsent'),
      onPress: () => navigation.replace('Consent', { memberId: child.id }),
    },
  }[outcome];
  const footer = !wayOn && (
    <Button
      label={t(code ? 'deviceSetup.regenerate' : 'deviceSetup.generate')}
      icon="refresh"
      variant="plain"
      busy={make.busy}
      onPress={make.run}
    />
  );

  return (
    <Screen title={t('deviceSetup.title')} subtitle={t('consent.subtitle', words)} footer={footer}>
      {!wayOn && <ErrorBanner error={make.error} />}
      {outcome ? (
        <EmptyState
          {...LOOKS[outcome]}
          title={t(`deviceSetup.${outcome}.title`)}
          message={t(`deviceSetup.${outcome}.message`, words)}
          action={wayOn}
        />
      ) : (
        <>
          {isAfterConsent && <Banner tone="success" message={t('deviceSetup.consentGiven')} />}
          {code && <LinkCodeCard name={child.displayName} code={code} />}
          <Text variant="supporting" center>
            {t('deviceSetup.terms', words)}
          </Text>
        </>
      )}
    </Screen>
  );
}
