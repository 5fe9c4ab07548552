import { useEffect, useState } from 'react';
import { logFailure } from '../api/logFailure';
import { preparePreview, previewSchedule } from '../api/scheduleImports';
import EventLengthStep from '../components/schedules/EventLengthStep';
import PreviewStep from '../components/schedules/PreviewStep';
import SourceStep from '../components/schedules/SourceStep';
import YearStep from '../components/schedules/YearStep';
import LoadingState from '../components/ui/LoadingState';
import Screen from '../components/ui/Screen';
import { useAction } from '../hooks/useAction';
import { t } from '../i18n';

export default function ImportScheduleScreen({ navigation, route }) {
  const { carpoolId, followed } = route.params;
  const [reading, setReading] = useState(null);
  useEffect(
    () => void preparePreview(carpoolId).catch(logFailure('prepare a preview')),
    [carpoolId],
  );

  async function read(origin, answers = {}) {
    const preview = await previewSchedule(carpoolId, origin, answers);
    const hasNothingElse = preview.events.length + preview.changes.length === 0;
    const asksLength = preview.needsLength && hasNothingElse;
    setReading((last) => ({ origin, answers, preview, asksLength, count: (last?.count ?? 0) + 1 }));
  }

  // The alert that a followed link has changed opens straight on its preview.
  const { run: readFollowed, busy } = useAction(() => read({ followed: true }));
  useEffect(() => {
    if (!followed) return;
    navigation.setParams({ followed: undefined });
    readFollowed();
  }, [followed, navigation, readFollowed]);

  if (followed || busy) {
    return (
      <Screen title={t('schedule.title')}>
        <LoadingState />
      </Screen>
    );
  }
  if (!reading) return <SourceStep carpoolId={carpoolId} onChoose={read} />;

  const { origin, answers, preview, asksLength, count } = reading;
  const step = {
    name: origin.name,
    onAnswer: (answer) => read(origin, { ...answers, ...answer }),
    onStartOver: () => setReading(null),
  };
  const toggleLength = () => setReading({ ...reading, asksLength: !asksLength });
  if (preview.needsYear) return <YearStep {...step} />;
  if (asksLength) return <EventLengthStep {...step} onSkip={toggleLength} />;
  // Each reading gives other rows, so the ticks start again.
  return (
    <PreviewStep
      key={count}
      carpoolId={carpoolId}
      preview={preview}
      link={origin.url ? { url: origin.url, ...answers } : null}
      onGiveLength={toggleLength}
      {...step}
    />
  );
}
