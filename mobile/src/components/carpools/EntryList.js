import { SECOND } from '@family/common/time';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useClaiming } from '../../hooks/useClaiming';
import { useLatest } from '../../hooks/useLatest';
import { useLegActions } from '../../hooks/useLegActions';
import { useNow } from '../../hooks/useNow';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { entriesOf, filterEntries, lastChangeOf } from '../../utils/carpoolEntries';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import LoadingState from '../ui/LoadingState';
import Entry from './Entry';
import EntryListHeader from './EntryListHeader';
import EventSheet from './EventSheet';
import LegSheet from './LegSheet';

/** A carpool's events with their rides. `pages` is what `useCarpoolPages` gives, once it has data. */
export default function EntryList({ pages, show, onShow }) {
  const { data, error, refresh, more } = pages;
  const { carpool } = data;
  const { family } = useSession();
  const padding = useScreenPadding();
  const now = useNow(SECOND);
  const { ticked, tick, isPending, claim } = useClaiming(data, refresh);
  const act = useLegActions(carpool, refresh);
  const [openId, setOpenId] = useState(null);

  const loaded = useMemo(() => entriesOf(data), [data]);
  const isChosenView = (data.show ?? 'all') === show;
  const entries = isChosenView ? loaded : filterEntries(loaded, show, { familyId: family.id, now });
  const isWhole = isChosenView && !data.next;
  const noteOnScreen = useLatest(({ viewableItems }) => {
    if (viewableItems.length > 0) pages.noteLastOnScreen(viewableItems.at(-1).index);
  });

  // An entry is drawn again only when one of these values changes, and not at each tick of the clock.
  function renderEntry({ item: entry, index }) {
    const idsWhere = (test) =>
      entry.legs
        .filter(test)
        .map(({ id }) => id)
        .join();
    return (
      <Entry
        entry={entry}
        previousAt={entries[index - 1]?.at}
        carpool={carpool}
        now={lastChangeOf(entry, now)}
        pendingIds={idsWhere(isPending)}
        tickedIds={idsWhere((leg) => ticked.includes(leg))}
        onTick={tick}
        onClaim={claim}
        onAction={act}
        onOpen={setOpenId}
      />
    );
  }

  const openEntry = loaded.find(({ event }) => event?.id === openId);
  const openLeg = data.legs.find(({ id }) => id === openId);
  // Otherwise the sheet would open by itself if its entry ever came back to the list.
  if (openId && !openEntry && !openLeg) setOpenId(null);
  const sheet = { carpool, onChanged: refresh, onDismiss: () => setOpenId(null) };
  return (
    <>
      <FlatList
        data={entries}
        renderItem={renderEntry}
        initialNumToRender={4}
        windowSize={7}
        onEndReached={more}
        onViewableItemsChanged={noteOnScreen}
        ListHeaderComponent={
          <EntryListHeader pages={pages} now={now} show={show} onShow={onShow} />
        }
        ListEmptyComponent={
          isWhole ? (
            <EmptyState
              icon="calendar"
              title={t(`legs.empty.${show}.title`)}
              message={t(`legs.empty.${show}.message`)}
            />
          ) : null
        }
        ListFooterComponent={
          isWhole || error ? null : isChosenView ? (
            <Button variant="link" label={t('legs.showMore')} onPress={more} />
          ) : (
            <LoadingState />
          )
        }
        contentContainerStyle={[styles.stack, padding]}
      />
      {ticked.length > 0 && (
        <View style={[styles.footer, padding]}>
          <Button
            label={t('claims.ticked', { count: ticked.length })}
            onPress={() => claim(ticked)}
          />
        </View>
      )}
      {openEntry && <EventSheet entry={openEntry} now={now} {...sheet} />}
      {openLeg && <LegSheet leg={openLeg} onAction={act} {...sheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  footer: { paddingTop: spacing.md },
});
