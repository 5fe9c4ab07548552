import { RETENTION_MS } from '@family/common/limits';
import { DAY } from '@family/common/time';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { fetchChildData } from '../../api/children';
import { useChildExport } from '../../hooks/useChildExport';
import { useResource } from '../../hooks/useResource';
import { t } from '../../i18n';
import Loaded from '../ui/Loaded';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Screen from '../ui/Screen';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';
import DataDays from './DataDays';
import DeleteChildDialog from './DeleteChildDialog';

const KINDS = {
  points: 'location',
  events: 'home',
  pickups: 'navigate',
  rides: 'car',
  devices: 'phone-portrait',
  consents: 'shield-checkmark',
};

export default function ChildData({ child }) {
  const summary = useResource(() => fetchChildData(child.id, getCalendars()[0].timeZone));
  const [isDeleting, setIsDeleting] = useState(false);

  const share = useChildExport(child);

  const actions = (
    <RowGroup>
      <Row
        icon="download"
        tone="info"
        title={t('childData.export')}
        subtitle={t('childData.exportHint')}
        busy={share.busy}
        onPress={share.run}
      />
      <Row
        icon="trash"
        tone="danger"
        title={t('childData.delete', { name: child.displayName })}
        onPress={() => setIsDeleting(true)}
      />
    </RowGroup>
  );
  return (
    <Screen
      title={t('childData.title', { name: child.displayName })}
      subtitle={t('childData.kept', { days: RETENTION_MS / DAY })}
      onRefresh={summary.reload}
    >
      <Loaded resource={summary} below={actions}>
        {({ counts, days }) => (
          <>
            <RowGroup>
              {Object.entries(KINDS).map(([kind, icon]) => (
                <Row
                  key={kind}
                  icon={icon}
                  title={t(`childData.kinds.${kind}`)}
                  trailing={
                    <Text variant="row" testID={`count-${kind}`}>
                      {counts[kind].toLocaleString()}
                    </Text>
                  }
                />
              ))}
            </RowGroup>
            <SectionLabel>{t('childData.byDay')}</SectionLabel>
            <DataDays memberId={child.id} days={days} />
          </>
        )}
      </Loaded>
      {isDeleting && <DeleteChildDialog child={child} onDismiss={() => setIsDeleting(false)} />}
    </Screen>
  );
}
