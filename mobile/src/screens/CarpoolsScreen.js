import { useState } from 'react';
import { fetchCarpools } from '../api/carpools';
import Button from '../components/ui/Button';
import CarpoolCard from '../components/carpools/CarpoolCard';
import JoinSheet from '../components/carpools/JoinSheet';
import EmptyState from '../components/ui/EmptyState';
import IconButton from '../components/ui/IconButton';
import Loaded from '../components/ui/Loaded';
import OfflineBanner from '../components/ui/OfflineBanner';
import Screen from '../components/ui/Screen';
import { useSession } from '../context/SessionContext';
import { useResource } from '../hooks/useResource';
import { t } from '../i18n';

export default function CarpoolsScreen({ navigation }) {
  const { isGuardian } = useSession();
  const list = useResource(fetchCarpools, { events: ['carpool:changed'] });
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
      onRefresh={list.reload}
    >
      <OfflineBanner />
      <Loaded resource={list}>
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
