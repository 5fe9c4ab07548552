import { isUsableFix } from '@family/common/arrivals';
import { useState } from 'react';
import { changePickupTarget } from '../../api/pickups';
import { useFamily } from '../../context/FamilyContext';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatAgo } from '../../utils/format';
import Button from '../ui/Button';
import Text from '../ui/Text';
import MeetingPlaceSheet from './MeetingPlaceSheet';

/** Says why a pickup has no target, and offers the driver a place or the rider's old position. */
export default function TargetChoices({ pickup, now, onChanged }) {
  const { members, loaded } = useFamily();
  const [isChoosing, setIsChoosing] = useState(false);
  const change = useAction(async (placeId) => {
    setIsChoosing(false);
    await changePickupTarget(pickup.id, placeId);
    await onChanged();
  });
  if (!loaded) return null;

  const location = members.find(({ id }) => id === pickup.riderMemberId)?.location;
  const reason = location ? (isUsableFix(location) ? 'tooOld' : 'tooRough') : 'hidden';
  return (
    <>
      <Text tone="supporting">{t(`pickup.${reason}`, { name: pickup.riderName })}</Text>
      <Button
        icon="location"
        label={t('pickup.choosePlace')}
        busy={change.busy}
        onPress={() => setIsChoosing(true)}
      />
      {reason === 'tooOld' && (
        <Button
          variant="plain"
          label={t('pickup.useOld', { ago: formatAgo(location.recordedAt, now) })}
          disabled={change.busy}
          onPress={() => change.run(null)}
        />
      )}
      <MeetingPlaceSheet
        riderName={isChoosing ? pickup.riderName : undefined}
        onChoose={(place) => change.run(place.id)}
        onDismiss={() => setIsChoosing(false)}
      />
    </>
  );
}
