import { StyleSheet } from 'react-native';
import { useFamily } from '../../context/FamilyContext';
import { t } from '../../i18n';
import { radius, spacing } from '../../theme';
import { entryWords } from '../../utils/dayWords';
import MapCanvas from '../map/MapCanvas';

function focusOn(entry, paths) {
  if (entry.kind === 'stay') return [entry];
  const during = paths.filter(({ from, until }) => from < entry.until && until > entry.from);
  return [entry.start, entry.end, ...during.flatMap(({ points }) => points)];
}

/** A day of nothing but gaps has no map. */
export default function DayMap({ name, entries, paths, chosen }) {
  const { places } = useFamily();
  const stays = entries.filter(({ kind }) => kind === 'stay');
  if (stays.length + paths.length === 0) return null;

  const markers = [...new Map(stays.map((stay) => [stay.number, stay])).values()].map((stay) => ({
    id: `stay-${stay.number}`,
    lat: stay.lat,
    lng: stay.lng,
    text: String(stay.number),
    label: entryWords(stay).title,
  }));
  return (
    <MapCanvas
      label={t('childDay.map', { name })}
      markers={markers}
      circles={places
        .filter(({ id }) => stays.some(({ placeId }) => placeId === id))
        .map((place) => ({ ...place, name: null }))}
      paths={paths.map(({ points, known }) => ({ points, dashed: !known }))}
      focus={chosen && chosen.kind !== 'gap' ? focusOn(chosen, paths) : undefined}
      fitKey={chosen && chosen.kind + chosen.from}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: {
    height: '40%',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radius.card,
  },
});
