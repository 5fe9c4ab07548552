import { useFamily } from '../../context/FamilyContext';
import { t } from '../../i18n';
import { memberStatus } from '../../utils/memberStatus';
import Row from '../ui/Row';

/** A place, who is there, and for a guardian, who may edit it, which of their alerts are off. */
export default function PlaceRow({ place, now, onEdit }) {
  const { members, stale } = useFamily();
  const lines = [
    t('places.radius', { metres: place.radiusM }),
    ...presenceLines(place, members, { now, stale }),
    ...(onEdit ? alertLines(place, members) : []),
  ];
  return <Row icon="location" title={place.name} subtitle={lines.join('\n')} onPress={onEdit} />;
}

// The labels are the map's own, so an old position reads "Last at School" here too.
function presenceLines(place, members, moment) {
  return namesByLabel(
    members,
    (member) => member.currentPlace?.id === place.id && memberStatus(member, moment).place.label,
  );
}

function alertLines(place, members) {
  return namesByLabel(members, ({ id }) => {
    const toggles = place.alerts.find(({ subjectMemberId }) => subjectMemberId === id);
    if (!toggles || (toggles.onArrive && toggles.onLeave)) return null;
    if (toggles.onArrive) return t('places.departureAlertsOff');
    return t(toggles.onLeave ? 'places.arrivalAlertsOff' : 'places.alertsOff');
  });
}

function namesByLabel(members, labelOf) {
  const names = new Map();
  for (const member of members) {
    const label = labelOf(member);
    if (label) names.set(label, [...(names.get(label) ?? []), member.displayName]);
  }
  return [...names].map(([label, list]) =>
    t('places.labelledNames', { label, names: list.join(', ') }),
  );
}
