import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { fetchInbox } from '../api/inbox';
import EmptyState from '../components/ui/EmptyState';
import Loaded from '../components/ui/Loaded';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Screen from '../components/ui/Screen';
import SectionLabel from '../components/ui/SectionLabel';
import Text from '../components/ui/Text';
import { useNow } from '../hooks/useNow';
import { useResource } from '../hooks/useResource';
import { useScreenPadding } from '../hooks/useScreenPadding';
import { t } from '../i18n';
import { spacing } from '../theme';
import { alertLook } from '../utils/alertLooks';
import { formatDay, formatTime } from '../utils/format';

const PAGE_SIZE = 100;

export default function AlertsScreen() {
  const limit = useRef(PAGE_SIZE);
  const inbox = useResource(() => fetchInbox(limit.current), {
    events: ['alert:new', 'family:changed'],
  });
  const padding = useScreenPadding();
  const now = useNow();

  function loadOlder() {
    if (inbox.data?.length !== limit.current) return;
    limit.current += PAGE_SIZE;
    inbox.reload();
  }

  return (
    <Screen title={t('inbox.title')} scroll={false}>
      <FlatList
        data={byDay(inbox.data ?? [], now)}
        keyExtractor={({ day }) => day}
        renderItem={renderDay}
        tabIndex={0}
        initialNumToRender={3}
        onEndReached={loadOlder}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <Loaded resource={inbox}>
            {(alerts) =>
              alerts.length === 0 && (
                <EmptyState
                  icon="notifications"
                  title={t('inbox.emptyTitle')}
                  message={t('inbox.emptyMessage')}
                />
              )
            }
          </Loaded>
        }
      />
    </Screen>
  );
}

function byDay(alerts, now) {
  const days = [];
  for (const alert of alerts) {
    const day = formatDay(alert.at, now);
    if (days.at(-1)?.day !== day) days.push({ day, alerts: [] });
    days.at(-1).alerts.push(alert);
  }
  return days;
}

function renderDay({ item: { day, alerts } }) {
  return (
    <View style={styles.day}>
      <SectionLabel>{day}</SectionLabel>
      <RowGroup>
        {alerts.map(({ id, title, body, data, at }) => (
          <Row
            key={id}
            {...alertLook(data.type)}
            title={title}
            subtitle={body}
            trailing={<Text variant="caption">{formatTime(at)}</Text>}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.md, paddingBottom: spacing.md },
});
