import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import IconButton from '../ui/IconButton';

export default function AlertsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('inbox.title')}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
