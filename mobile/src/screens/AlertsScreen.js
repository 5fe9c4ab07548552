import { FlatList, StyleSheet, View } from 'react-native';
import EmptyState from '../components/ui/EmptyState';
import Loaded from '../components/ui/Loaded';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Screen from '../components/ui/Screen';
import SectionLabel from '../components/ui/SectionLabel';
import { useInbox } from '../hooks/useInbox';
import { useNow } from '../hooks/useNow';
import { useOpenAlert } from '../hooks/useOpenAlert';
import { useScreenPadding } from '../hooks/useScreenPadding';
import { t } from '../i18n';
import { spacing } from '../theme';
import { alertLook } from '../utils/alertLooks';
import { formatDay, formatTime } from '../utils/format';

export default function AlertsScreen() {
  const inbox = useInbox();
  const open = useOpenAlert();
  const padding = useScreenPadding();
  const now = useNow();

  return (
    <Screen title={t('inbox.title')} scroll={false}>
      <FlatList
        data={byDay(inbox.data?.alerts ?? [], now)}
        keyExtractor={({ day }) => day}
        renderItem={({ item }) => renderDay(item, open)}
        tabIndex={0}
        initialNumToRender={3}
        onEndReached={inbox.more}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <Loaded resource={inbox}>
            {({ alerts }) =>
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

function renderDay({ day, alerts }, open) {
  return (
    <View style={styles.day}>
      <SectionLabel>{day}</SectionLabel>
      <RowGroup>
        {alerts.map(({ id, title, body, data, at }) => (
          <Row
            key={id}
            {...alertLook(data.type)}
            title={title}
            subtitle={`${formatTime(at)} · ${body}`}
            onPress={() => open(data)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.md, paddingBottom: spacing.md },
});
