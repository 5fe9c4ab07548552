import Button from '../components/ui/Button';
import OnboardingFrame from '../components/accounts/OnboardingFrame';
import Text from '../components/ui/Text';
import { useSession } from '../context/SessionContext';
import { useAction } from '../hooks/useAction';
import { t } from '../i18n';

export default function DeviceRemovedScreen({ navigation }) {
  const leave = useAction(useSession().endSession);
  return (
    <OnboardingFrame
      icon="phone-portrait"
      title={t('deviceRemoved.title')}
      subtitle={t('deviceRemoved.subtitle')}
      footer={<Button variant="link" label={t('deviceRemoved.leave')} onPress={leave.run} />}
    >
      <Text center>{t('deviceRemoved.message')}</Text>
      <Button
        label={t('deviceRemoved.again')}
        icon="qr-code-outline"
        onPress={() => navigation.navigate('LinkDevice')}
      />
    </OnboardingFrame>
  );
}
