import { LEGS_PER_EVENT } from '@family/common/schedules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { importSchedule } from '../../api/scheduleImports';
import { useFeedback } from '../../context/FeedbackContext';
import { useAction } from '../../hooks/useAction';
import { useTickedEvents } from '../../hooks/useTickedEvents';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import Screen from '../ui/Screen';
import Segmented from '../ui/Segmented';
import Text from '../ui/Text';
import EventChoice from './EventChoice';
import LeftOutRow from './LeftOutRow';
import ReadingNotes from './ReadingNotes';
import TickAllBar from './TickAllBar';

const LISTS = ['events', 'failed', 'skipped'];

export default function PreviewStep({ carpoolId, preview, name, onAnswer, onStartOver }) {
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const { source, events, failed, timeZone } = preview;
  const [list, setList] = useState(() => LISTS.find((key) => preview[key].length > 0));
  const { ticked, isOver, setTicked, setAllTicked } = useTickedEvents(events);

  const create = useAction(
    async () => {
      const { legs } = await importSchedule(carpoolId, {
        source,
        events: events.filter((event) => ticked.has(event)),
        rowsFailed: failed.length,
      });
      toast({ title: t('schedule.created', { count: legs.length }) });
      navigation.popTo('CarpoolDetail', { carpoolId });
    },
    { inline: true },
  );

  function renderItem({ item }) {
    if (list !== 'events')
      return <LeftOutRow {...item} source={source} isFailure={list === 'failed'} />;
    return (
      <EventChoice
        event={item}
        timeZone={timeZone}
        isOver={isOver(item)}
        checked={ticked.has(item)}
        onChange={setTicked}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <ReadingNotes
        preview={preview}
        showsFailures={list === 'failed'}
        onShowFailures={() => setList('failed')}
        onAnswer={onAnswer}
      />
      <Segmented
        label={t('schedule.show')}
        options={LISTS.map((value) => ({
          value,
          label: t(`schedule.lists.${value}`, { total: preview[value].length }),
        }))}
        value={list}
        onChange={setList}
      />
      {list === 'events' && events.length > 0 && (
        <TickAllBar ticked={ticked.size} total={events.length} onChange={setAllTicked} />
      )}
    </View>
  );

  const footer = (
    <>
      <ErrorBanner error={create.error} />
      <Button
        label={t('schedule.create', { count: ticked.size * LEGS_PER_EVENT })}
        busy={create.busy}
        disabled={ticked.size === 0}
        onPress={create.run}
      />
      <Button
        label={t('schedule.startOver')}
        variant="link"
        disabled={create.busy}
        onPress={onStartOver}
      />
    </>
  );

  return (
    <Screen title={t('schedule.title')} subtitle={name} scroll={false} footer={footer}>
      <FlatList
        testID="schedule-preview"
        data={preview[list]}
        extraData={ticked}
        keyExtractor={(_, index) => `${list}-${index}`}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text tone="supporting" center>
            {t(`schedule.empty.${list}`)}
          </Text>
        }
        windowSize={7}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md },
});
