import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTickedEvents } from '../../hooks/useTickedEvents';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import CheckRow from '../ui/CheckRow';
import Screen from '../ui/Screen';
import Segmented from '../ui/Segmented';
import Text from '../ui/Text';
import ConfirmImport from './ConfirmImport';
import EventChoice from './EventChoice';
import LeftOutRow from './LeftOutRow';
import ReadingNotes from './ReadingNotes';
import TickAllBar from './TickAllBar';

const LISTS = ['events', 'failed', 'skipped'];

export default function PreviewStep({
  carpoolId,
  preview,
  name,
  link,
  onAnswer,
  onGiveLength,
  onStartOver,
}) {
  const { source, changes, failed, skipped, timeZone } = preview;
  const { items, choices, ticked, isOver, choose, chooseAll } = useTickedEvents(preview);
  const lists = { events: items, failed, skipped };
  const [list, setList] = useState(items.length === 0 && failed.length > 0 ? 'failed' : 'events');
  const [follows, setFollows] = useState(false);

  function renderItem({ item }) {
    if (list !== 'events')
      return <LeftOutRow {...item} source={source} isFailure={list === 'failed'} />;
    return (
      <EventChoice
        item={item}
        timeZone={timeZone}
        isOver={isOver(item)}
        saysNew={changes.length > 0}
        choice={choices.get(item)}
        onChange={choose}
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
        onGiveLength={onGiveLength}
      />
      {link && (
        <CheckRow
          label={t('followedLink.follow')}
          hint={t('followedLink.followHint')}
          checked={follows}
          onChange={setFollows}
        />
      )}
      <Segmented
        label={t('schedule.show')}
        options={LISTS.map((value) => ({
          value,
          label: t(`schedule.lists.${value}`, { total: lists[value].length }),
        }))}
        value={list}
        onChange={setList}
      />
      {list === 'events' && items.length > 0 && (
        <TickAllBar ticked={choices.size} total={items.length} onChange={chooseAll} />
      )}
    </View>
  );

  const footer = (
    <ConfirmImport
      carpoolId={carpoolId}
      preview={preview}
      ticked={ticked}
      link={follows ? link : null}
      onReadAgain={() => onAnswer({})}
      onStartOver={onStartOver}
    />
  );

  return (
    <Screen title={t('schedule.title')} subtitle={name} scroll={false} footer={footer}>
      <FlatList
        testID="schedule-preview"
        data={lists[list]}
        extraData={choices}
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
