import { useEffect, useState } from 'react';
import { logFailure } from '../api/logFailure';
import { preparePreview, previewSchedule } from '../api/scheduleImports';
import EventLengthStep from '../components/schedules/EventLengthStep';
import PreviewStep from '../components/schedules/PreviewStep';
import SourceStep from '../components/schedules/SourceStep';

export default function ImportScheduleScreen({ route }) {
  const { carpoolId } = route.params;
  const [reading, setReading] = useState(null);
  useEffect(
    () => void preparePreview(carpoolId).catch(logFailure('prepare a preview')),
    [carpoolId],
  );

  async function read(origin, answers = {}) {
    setReading({ origin, answers, preview: await previewSchedule(carpoolId, origin, answers) });
  }

  if (!reading) return <SourceStep onChoose={read} />;

  const { origin, answers, preview } = reading;
  const step = {
    name: origin.name,
    onAnswer: (answer) => read(origin, { ...answers, ...answer }),
    onStartOver: () => setReading(null),
  };
  if (preview.needsLength) return <EventLengthStep {...step} />;
  // Another day order gives other events, so the ticks start again.
  return <PreviewStep key={answers.dayOrder} carpoolId={carpoolId} preview={preview} {...step} />;
}
