import { useFamily } from '../../context/FamilyContext';
import { t } from '../../i18n';
import { alertLook } from '../../utils/alertLooks';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';

const TOGGLES = [
  { key: 'onArrive', label: 'placeForm.arrives', ...alertLook('place:arrive') },
  { key: 'onLeave', label: 'placeForm.leaves', ...alertLook('place:leave') },
];

/** The user's own alerts for `place`. `changes` holds only the members whose toggles were touched. */
export default function PlaceAlertToggles({ place, changes, onChange }) {
  const { me, members } = useFamily();
  const others = members.filter((member) => member.id !== me?.id);

  function togglesOf({ id }) {
    const known = [...changes, ...(place?.alerts ?? [])];
    // A new place alerts its creator about everyone.
    const unset = { subjectMemberId: id, onArrive: !place, onLeave: !place };
    return known.find((toggles) => toggles.subjectMemberId === id) ?? unset;
  }

  function change(member, key, value) {
    const untouched = changes.filter((toggles) => toggles.subjectMemberId !== member.id);
    onChange([...untouched, { ...togglesOf(member), [key]: value }]);
  }

  return (
    <>
      <SectionLabel>{t('placeForm.alerts')}</SectionLabel>
      {others.length === 0 && <Text variant="supporting">{t('placeForm.nobodyYet')}</Text>}
      {others.map((member) => (
        <RowGroup key={member.id}>
          {member.canSee.places ? (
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
