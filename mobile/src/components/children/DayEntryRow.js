import { entryWords } from '../../utils/dayWords';
import Row from '../ui/Row';

const LOOKS = {
  stay: { icon: 'location' },
  trip: { icon: 'navigate', tone: 'info' },
  gap: { icon: 'help', tone: 'faint' },
};

export default function DayEntryRow({ entry, isChosen, onPress }) {
  const { kind, number } = entry;
  const { title, subtitle } = entryWords(entry);
  return (
    <Row
      {...LOOKS[kind]}
      title={title}
      subtitle={subtitle}
      stripe={isChosen ? 'accent' : undefined}
      pill={number && { label: String(number), tone: 'accent' }}
      onPress={kind === 'gap' ? undefined : onPress}
    />
  );
}
