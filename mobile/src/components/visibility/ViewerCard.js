import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

const SWITCHES = { live: 'navigate', places: 'home' };

/** One person and what they see. With no `onChange` it can only be read. */
export default function ViewerCard({ member, viewer, onChange }) {
  const change = useAction(onChange);
  const sees = viewer.live
    ? viewer.places
      ? 'both'
      : 'live'
    : viewer.places
      ? 'places'
      : 'nothing';
  return (
    <RowGroup>
      <Row
        avatar={member}
        title={member.displayName}
        subtitle={`${t(`roles.${member.role}`)} · ${t(`visibility.sees.${sees}`)}`}
      />
      {onChange &&
        Object.entries(SWITCHES).map(([key, icon]) => (
          <Row
            key={key}
            icon={icon}
            title={t(`visibility.switches.${key}`)}
            accessibilityLabel={`${member.displayName}: ${t(`visibility.switches.${key}`)}`}
            toggle={{
              value: viewer[key],
              disabled: change.busy,
              onChange: (value) => change.run({ ...viewer, [key]: value }),
            }}
          />
        ))}
    </RowGroup>
  );
}
