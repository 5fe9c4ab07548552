import EntryList from '../components/carpools/EntryList';
import IconButton from '../components/ui/IconButton';
import Loaded from '../components/ui/Loaded';
import Screen from '../components/ui/Screen';
import { useSession } from '../context/SessionContext';
import { useCarpoolPages } from '../hooks/useCarpoolPages';
import { t } from '../i18n';

/** An alert opens it on the one entry of `eventId` or `legId`, or on the view that `show` names. */
export default function CarpoolDetailScreen({ navigation, route }) {
  const { isGuardian } = useSession();
  const { carpoolId, eventId, legId, show = eventId || legId ? 'one' : 'all' } = route.params;
  const pages = useCarpoolPages(carpoolId, { show, eventId, legId });
  const carpool = pages.data?.carpool;

  return (
    <Screen
      title={carpool?.name ?? t('carpools.one')}
      subtitle={carpool?.destination && t('carpools.to', { name: carpool.destination.name })}
      scroll={!carpool}
      action={
        isGuardian &&
        carpool && (
          <IconButton
            icon="options-outline"
            label={t('carpools.manage')}
            onPress={() => navigation.navigate('CarpoolForm', { carpoolId })}
          />
        )
      }
    >
      {carpool ? (
        <EntryList
          pages={pages}
          show={show}
          onShow={(view) => navigation.setParams({ show: view })}
        />
      ) : (
        <Loaded resource={pages} />
      )}
    </Screen>
  );
}
