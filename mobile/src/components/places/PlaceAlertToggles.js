import { useFamily } from '../../context/FamilyContext';
import { t } from '../../i18n';
import { alertLook } from '../../utils/alertLooks';
import { lacksConsent } from '../../utils/lacksConsent';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';

const TOGGLES = [
  { key: 'onArrive', label: 'placeForm.arrives', ...alertLook('place:arrive') },
  { key: 'onLeave', label: 'placeForm.leaves', ...alertLook('place:leave') },
];

/** The user's own alerts for `place`. `changes` holds only the toggles that were touched. */
export default function PlaceAlertToggles({ place, changes, onChange }) {
  const { me, members } = useFamily();
  const others = members.filter((member) => member.id !== me?.id);

  const entryFor = (list, { id }) => list?.find(({ subjectMemberId }) => subjectMemberId === id);

  function togglesOf(member) {
    // A new place alerts its creator about everyone.
    const saved = entryFor(place?.alerts, member) ?? { onArrive: !place, onLeave: !place };
    return { ...saved, ...entryFor(changes, member) };
  }

  function change(member, key, value) {
    const before = entryFor(changes, member);
    const untouched = changes.filter((entry) => entry !== before);
    onChange([...untouched, { ...before, subjectMemberId: member.id, [key]: value }]);
  }

  return (
    <>
      <SectionLabel>{t('placeForm.alerts')}</SectionLabel>
      {others.length === 0 && <Text variant="supporting">{t('placeForm.nobodyYet')}</Text>}
      {others.map((member) => (
        <RowGroup key={member.id}>
          {member.canSee.places || lacksConsent(member) ? (
            TOGGLES.map(({ key, label, icon, tone }) => (
              <Row
                key={key}
                icon={icon}
                tone={tone}
                title={t(label, { name: member.displayName })}
                toggle={{
                  value: togglesOf(member)[key],
                  onChange: (on) => change(member, key, on),
                }}
              />
            ))
          ) : (
            <Row
              icon="eye-off-outline"
              tone="supporting"
              title={member.displayName}
              subtitle={t('places.notShared')}
            />
          )}
        </RowGroup>
      ))}
    </>
  );
}
