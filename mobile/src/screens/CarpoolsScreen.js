import { useState } from 'react';
import { fetchCarpools } from '../api/carpools';
import Button from '../components/Button';
import CarpoolCard from '../components/carpool/CarpoolCard';
import JoinSheet from '../components/carpool/JoinSheet';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import Loaded from '../components/Loaded';
import OfflineBanner from '../components/OfflineBanner';
import Screen from '../components/Screen';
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
