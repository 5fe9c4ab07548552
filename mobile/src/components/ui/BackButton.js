import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { t } from '../../i18n';
import IconButton from './IconButton';

/** Shown on any screen that was pushed over another. */
export default function BackButton() {
  const navigation = useNavigation();
  const { key } = useRoute();
  const pushed = useNavigationState(
    ({ type, routes }) => type === 'stack' && routes[0].key !== key,
  );
  if (!pushed) return null;
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />;
}
