import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import { t } from '../../i18n';
import { entryIdOf } from '../../utils/carpoolEntries';
import { formatLegDay, formatWindow } from '../../utils/carpoolTimes';
import Button from '../ui/Button';
import FamilyLoaded from '../family/FamilyLoaded';
import SectionLabel from '../ui/SectionLabel';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';
import RiderSwitches from './RiderSwitches';

export default function LegSheet({ leg, carpool, onAction, onChanged, onDismiss }) {
  const navigation = useNavigation();
  const { family } = useSession();
  const title = `${t(`legs.directions.${leg.direction}`)} · ${formatLegDay(leg, carpool.timeZone)}`;
  const afterClosing = (next) => () => {
    onDismiss();
    next();
  };
  return (
    <Sheet visible title={title} onDismiss={onDismiss}>
      <Text>{formatWindow(leg, carpool.timeZone)}</Text>
      <SectionLabel>{t('riders.onThisLeg')}</SectionLabel>
      <FamilyLoaded compact>
        <RiderSwitches
          scope={`legs/${leg.id}`}
          riderIds={leg.riders.map(({ memberId }) => memberId)}
          agreedIds={carpool.standingRiderIds}
          onChanged={() => onChanged([entryIdOf(leg)])}
          onLeave={onDismiss}
        />
      </FamilyLoaded>
      {carpool.organizerFamilyId === family.id && (
        <>
          <Button
            variant="plain"
            label={t('legs.edit')}
            onPress={afterClosing(() =>
              navigation.navigate('LegForm', {
                carpoolId: carpool.id,
                legId: leg.id,
                eventId: leg.eventId ?? undefined,
              }),
            )}
          />
          <Button
            variant="danger"
            label={t('legs.actions.cancel')}
            onPress={afterClosing(() => onAction(leg, 'cancel'))}
          />
        </>
      )}
    </Sheet>
  );
}
