import { useState } from 'react';
import { fetchCarpools, SAVED_CARPOOLS } from '../api/carpools';
import Button from '../components/ui/Button';
import CarpoolCard from '../components/carpools/CarpoolCard';
import JoinSheet from '../components/carpools/JoinSheet';
import Agenda from '../components/driving/Agenda';
import EmptyState from '../components/ui/EmptyState';
import IconButton from '../components/ui/IconButton';
import Loaded from '../components/ui/Loaded';
import Screen from '../components/ui/Screen';
import SectionLabel from '../components/ui/SectionLabel';
import { useSession } from '../context/SessionContext';
import { useAgenda } from '../hooks/useAgenda';
import { useResource } from '../hooks/useResource';
import { t } from '../i18n';

export default function CarpoolsScreen({ navigation }) {
  const { isGuardian } = useSession();
  const list = useResource(fetchCarpools, {
    events: ['carpool:changed'],
    savedCopy: SAVED_CARPOOLS,
  });
  const agenda = useAgenda();
  // The two are shown together, so that the week does not push the carpools from under a finger.
  const both = {
    data: list.data,
    loading: list.loading || agenda.loading,
    error: list.error ?? agenda.error,
    reload: () => Promise.all([list.reload(), agenda.reload()]),
  };
  const [joining, setJoining] = useState(false);
  const create = {
    icon: 'add',
    label: t('carpools.create'),
    onPress: () => navigation.navigate('CarpoolForm'),
  };

  return (
    <Screen
      title={t('tabs.Carpools')}
      action={isGuardian && list.data?.carpools.length > 0 && <IconButton {...create} />}
      onRefresh={both.reload}
    >
      <Loaded resource={both}>
        {({ carpools }) => (
          <>
            {carpools.length === 0 && (
              <EmptyState
                icon="people"
                title={t('carpools.emptyTitle')}
                message={t(isGuardian ? 'carpools.emptyForGuardian' : 'carpools.emptyForOthers')}
                action={isGuardian ? create : undefined}
              />
            )}
            {carpools.length > 0 && agenda.data && (
              <>
                <Agenda legs={agenda.legs} hasMore={agenda.data.hasMore} now={agenda.now} />
                <SectionLabel>{t('agenda.carpools')}</SectionLabel>
              </>
            )}
            {carpools.map((carpool) => (
              <CarpoolCard
                key={carpool.id}
                carpool={carpool}
                onPress={() => navigation.navigate('CarpoolDetail', { carpoolId: carpool.id })}
              />
            ))}
            {isGuardian && (
              <Button
                variant="link"
                icon="link"
                label={t('carpools.join')}
                onPress={() => setJoining(true)}
              />
            )}
          </>
        )}
      </Loaded>
      <JoinSheet visible={joining} onDismiss={() => setJoining(false)} />
    </Screen>
  );
}
