import { format } from 'date-fns/format';
import { FlatList } from 'react-native';
import { fetchChildHistory } from '../../api/children';
import Button from '../ui/Button';
import Loaded from '../ui/Loaded';
import Row from '../ui/Row';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useResource } from '../../hooks/useResource';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { t } from '../../i18n';
import { formatDay, formatDistance, formatTime } from '../../utils/format';

/** Everything recorded about a child on one day: arrivals and departures, then each position. */
export default function DayPoints({ child: { id: memberId, displayName: name }, from, until }) {
  const { paddingBottom } = useScreenPadding();
  const now = useNow();
  const history = useResource(() => fetchChildHistory(memberId, from, until), { key: from });

  const showMore = useAction(async () => {
    const { points, events } = history.data;
    const next = new Date(Date.parse(points.at(-1).recordedAt) + 1).toISOString();
    const page = await fetchChildHistory(memberId, next, until);
    history.setData({ events, points: [...points, ...page.points], more: page.more });
  });

  return (
    <Screen
      title={t('childDay.pointsTitle', { name })}
      subtitle={history.data && formatDay(from, now)}
      scroll={false}
    >
      <Loaded resource={history}>
        {({ events, points, more }) => (
          <FlatList
            tabIndex={0}
            data={[...events, ...points]}
            renderItem={({ item }) => <Row {...(item.type ? eventRow(item) : pointRow(item))} />}
            contentContainerStyle={{ paddingBottom }}
            ListEmptyComponent={
              <Text tone="supporting" center>
                {t('childData.noDays')}
              </Text>
            }
            ListFooterComponent={
              more && (
                <Button
                  variant="link"
                  label={t('childData.later')}
                  busy={showMore.busy}
                  onPress={showMore.run}
                />
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

function eventRow({ type, placeName, at }) {
  return {
    icon: type === 'arrive' ? 'enter' : 'exit',
    title: t(`childData.${type}`, { place: placeName }),
    subtitle: formatTime(at),
  };
}

function pointRow({ lat, lng, accuracyM, batteryPct, recordedAt }) {
  const facts = [
    format(recordedAt, 'pp'),
    accuracyM && t('member.within', { distance: formatDistance(accuracyM) }),
    batteryPct !== null && t('member.batteryLevel', { percent: batteryPct }),
  ];
  return {
    icon: 'location',
    tone: 'info',
    title: `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    subtitle: facts.filter(Boolean).join(' · '),
  };
}
