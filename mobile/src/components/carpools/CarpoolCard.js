import { t } from '../../i18n';
import { formatInZone } from '../../utils/carpoolTimes';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

export default function CarpoolCard({ carpool, onPress }) {
  const { name, kind, families, openLegs, comingLegs, nextLegAt, timeZone } = carpool;
  const next = nextLegAt
    ? t('carpools.next', { when: formatInZone(nextLegAt, 'EEE, MMM d, p', timeZone) })
    : t('carpools.nothingComing');
  const covered = comingLegs > 0 ? { label: t('carpools.covered'), tone: 'success' } : undefined;
  return (
    <RowGroup>
      <Row
        icon="people"
        title={name}
        subtitle={`${t(`carpools.kinds.${kind}`)} · ${t('carpools.familyCount', { count: families.length })}\n${next}`}
        pill={
          openLegs > 0
            ? { label: t('carpools.openLegs', { count: openLegs }), tone: 'warning' }
            : covered
        }
        onPress={onPress}
      />
    </RowGroup>
  );
}
