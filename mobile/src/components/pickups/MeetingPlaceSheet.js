import { useFamily } from '../../context/FamilyContext';
import { t } from '../../i18n';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';

/** Asks where to meet a rider whose position the driver cannot use. */
export default function MeetingPlaceSheet({ riderName, onChoose, onDismiss }) {
  const { places } = useFamily();
  return (
    <Sheet visible={Boolean(riderName)} title={t('pickup.whereTitle')} onDismiss={onDismiss}>
      <Text tone="supporting">
        {t(places.length > 0 ? 'pickup.whereMessage' : 'pickup.noPlaces', {
          name: riderName,
        })}
      </Text>
      {places.length > 0 && (
        <RowGroup>
          {places.map((place) => (
            <Row
              key={place.id}
              icon="location"
              title={place.name}
              onPress={() => onChoose(place)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
