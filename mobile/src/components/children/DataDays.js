import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { formatDay } from '../../utils/format';
import Button from '../ui/Button';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

const DAYS_AT_FIRST = 7;

export default function DataDays({ memberId, days }) {
  const navigation = useNavigation();
  const now = useNow();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? days : days.slice(0, DAYS_AT_FIRST);

  return (
    <>
      <RowGroup>
        {days.length === 0 && (
          <Row title={t('childData.noDays')} subtitle={t('childData.noDaysHint')} />
        )}
        {shown.map(({ from, until, points, events }) => (
          <Row
            key={from}
            title={formatDay(from, now)}
            subtitle={`${t('childData.points', { count: points })} · ${t('childData.events', { count: events })}`}
            onPress={() => navigation.navigate('ChildDay', { memberId, from, until })}
          />
        ))}
      </RowGroup>
      {shown.length < days.length && (
        <Button
          variant="link"
          label={t('childData.allDays', { count: days.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
