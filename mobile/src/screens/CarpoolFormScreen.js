import CarpoolDetailsForm from '../components/carpools/CarpoolDetailsForm';
import CarpoolFamilies from '../components/carpools/CarpoolFamilies';
import RiderSwitches from '../components/carpools/RiderSwitches';
import FamilyLoaded from '../components/family/FamilyLoaded';
import Loaded from '../components/ui/Loaded';
import Screen from '../components/ui/Screen';
import SectionLabel from '../components/ui/SectionLabel';
import { useFeedback } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';
import { useCarpoolEntry } from '../hooks/useCarpoolEntry';
import { t } from '../i18n';

export default function CarpoolFormScreen({ navigation, route }) {
  const { family } = useSession();
  const { toast } = useFeedback();
  const carpoolId = route.params?.carpoolId;
  const resource = useCarpoolEntry(carpoolId);

  if (!carpoolId) {
    return (
      <Screen title={t('carpools.create')}>
        <FamilyLoaded>
          <CarpoolDetailsForm
            onSaved={({ id }) => navigation.replace('CarpoolDetail', { carpoolId: id })}
          />
        </FamilyLoaded>
      </Screen>
    );
  }
  return (
    <Screen title={t('carpools.manage')} subtitle={resource.data?.carpool.name}>
      <Loaded resource={resource}>
        {({ carpool }) => (
          <FamilyLoaded>
            {carpool.organizerFamilyId === family.id && (
              <CarpoolDetailsForm
                carpool={carpool}
                onSaved={() => toast({ title: t('carpools.saved') })}
              />
            )}
            <SectionLabel>{t('riders.standing')}</SectionLabel>
            <RiderSwitches
              scope={`carpools/${carpool.id}`}
              riderIds={carpool.standingRiderIds}
              onChanged={resource.reload}
            />
            <SectionLabel>{t('carpools.families')}</SectionLabel>
            <CarpoolFamilies carpool={carpool} onChanged={resource.reload} />
          </FamilyLoaded>
        )}
      </Loaded>
    </Screen>
  );
}
