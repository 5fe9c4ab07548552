import { t } from '../../i18n';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

const SWITCHES = { live: 'navigate', places: 'home' };

function summaryOf({ live, places }) {
  if (live) return places ? 'both' : 'live';
  return places ? 'places' : 'nothing';
}

/**
 * One person and what they see. The words say what is saved, and the `switches` may be a tap
 * ahead of that. With no `onChange` it can only be read.
 */
export default function ViewerCard({ member, viewer, switches, onChange }) {
  return (
    <RowGroup>
      <Row
        avatar={member}
        title={member.displayName}
        subtitle={`${t(`roles.${member.role}`)} · ${t(`visibility.sees.${summaryOf(viewer)}`)}`}
      />
      {onChange &&
        Object.entries(SWITCHES).map(([key, icon]) => (
          <Row
            key={key}
            icon={icon}
            title={t(`visibility.switches.${key}`)}
            accessibilityLabel={`${member.displayName}: ${t(`visibility.switches.${key}`)}`}
            toggle={{
              value: switches[key],
              onChange: (value) => onChange(member.id, { [key]: value }),
            }}
          />
        ))}
    </RowGroup>
  );
}
