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

export default function DeviceSetup({ child, isAfterConsent }) {
  const navigation = useNavigation();
  const { code, isLinked, make } = useLinkCode(child);
  const name = child.displayName;
  const heading = { title: t('deviceSetup.title'), subtitle: t('consent.subtitle', { name }) };

  if (isLinked) {
    const toMap = () => navigation.popTo('Tabs', { screen: 'Map' });
    return (
      <Screen {...heading}>
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={t('deviceSetup.linkedTitle')}
          message={t('deviceSetup.linkedMessage', { name })}
          action={{ label: t('deviceSetup.toMap'), onPress: toMap }}
        />
      </Screen>
    );
  }

  const footer = (
    <Button
      label={t(code ? 'deviceSetup.regenerate' : 'deviceSetup.generate')}
      icon="refresh"
      variant="plain"
      busy={make.busy}
      onPress={make.run}
    />
  );
  return (
    <Screen {...heading} footer={footer}>
      {isAfterConsent && <Banner tone="success" message={t('deviceSetup.consentGiven')} />}
      <ErrorBanner error={make.error} />
      {code && <LinkCodeCard name={name} code={code} />}
      <Text variant="supporting" center>
        {t('deviceSetup.terms', { name })}
      </Text>
    </Screen>
  );
}
