import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { fetchChildDay } from '../../api/children';
import { useNow } from '../../hooks/useNow';
import { useResource } from '../../hooks/useResource';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { numberStays } from '../../utils/dayWords';
import { formatDay } from '../../utils/format';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Loaded from '../ui/Loaded';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import DayEntryRow from './DayEntryRow';
import DayMap from './DayMap';

/** One day of a child's, on a map and as a list. Tapping a stay or a trip shows it on the map. */
export default function ChildDay({ child, from, until }) {
  const navigation = useNavigation();
  const now = useNow();
  const day = useResource(() => fetchChildDay(child.id, from, until), { key: from });
  const [chosenIndex, setChosenIndex] = useState(null);
  const name = child.displayName;

  const footer = day.data?.points > 0 && (
    <Button
      variant="plain"
      icon="list"
      label={t('childDay.allPoints', { count: day.data.points })}
      onPress={() => navigation.navigate('ChildPoints', { memberId: child.id, from, until })}
    />
  );

  function show({ entries: unnumbered, paths }) {
    if (unnumbered.length === 0) {
      return (
        <EmptyState
          icon="map"
          title={t('childData.noDays')}
          message={t('childDay.empty', { name })}
        />
      );
    }
    const entries = numberStays(unnumbered);
    return (
      <>
        <DayMap name={name} entries={entries} paths={paths} chosen={entries[chosenIndex]} />
        <FlatList
          tabIndex={0}
          data={entries}
          renderItem={({ item, index }) => (
            <DayEntryRow
              entry={item}
              isChosen={index === chosenIndex}
              onPress={() => setChosenIndex(index === chosenIndex ? null : index)}
            />
          )}
          ListFooterComponent={
            <Text variant="supporting" style={styles.note}>
              {t('childDay.note')}
            </Text>
          }
        />
      </>
    );
  }

  return (
    <Screen
      title={t('childDay.title', { name })}
      subtitle={day.data && formatDay(from, now)}
      footer={footer}
      scroll={false}
    >
      <Loaded resource={day}>{show}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg },
});
