import { useRef } from 'react';
import { logFailure } from '../../api/logFailure';
import { fetchAddress } from '../../api/region';
import { useLatest } from '../../hooks/useLatest';
import PlacePicker from '../places/PlacePicker';

/** Picks the stop form's point, and labels it with its address unless a label has been typed. */
export default function StopPicker({ form }) {
  const untypedLabel = useRef(form.values.label);
  const picks = useRef(0);

  const offerLabel = useLatest((label) => {
    if (!label || form.values.label !== untypedLabel.current) return;
    untypedLabel.current = label;
    form.set('label', label);
  });

  async function labelPoint({ label, lat, lng }) {
    const pick = ++picks.current;
    const address = label ?? (await fetchAddress({ lat, lng }));
    if (pick === picks.current) offerLabel(address);
  }

  return (
    <PlacePicker
      form={form}
      exact
      onPicked={(point) => labelPoint(point).catch(logFailure('look up an address'))}
    />
  );
}
