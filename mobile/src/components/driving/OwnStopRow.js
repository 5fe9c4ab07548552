import { useNavigation } from '@react-navigation/native';
import { fetchOwnStop } from '../../api/driving';
import { useResource } from '../../hooks/useResource';
import { t } from '../../i18n';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

/** A guardian's way to the stop form. It is there while it loads, so that nothing below it moves. */
export default function OwnStopRow({ carpoolId }) {
  const navigation = useNavigation();
  const { data } = useResource(() => fetchOwnStop(carpoolId), { key: carpoolId });
  return (
    <RowGroup>
      <Row
        icon="flag"
        title={t(data?.stop === null ? 'ownStop.add' : 'ownStop.title')}
        subtitle={data?.stop?.label ?? t('ownStop.addHint')}
        onPress={() => navigation.navigate('StopForm', { carpoolId })}
      />
    </RowGroup>
  );
}
