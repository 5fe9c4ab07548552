import { useState } from 'react';
import { setRider } from '../../api/carpools';
import { useFamily } from '../../context/FamilyContext';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import Banner from '../ui/Banner';
import ErrorBanner from '../ui/ErrorBanner';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

/** The family's own riders for a `scope` of `setRider`. A child's name is shared only on a yes. */
export default function RiderSwitches({ scope, riderIds, onChanged }) {
  const { members } = useFamily();
  const [asking, setAsking] = useState(null);
  const change = useAction(
    async (member, rides) => {
      await setRider(scope, member.id, rides);
      await onChanged();
      setAsking(null);
    },
    { inline: true },
  );
  const choose = (member, rides) =>
    rides && member.role === 'child' ? setAsking(member) : change.run(member, rides);
  const candidates = members.filter(({ id, role }) => role !== 'guardian' || riderIds.includes(id));

  if (candidates.length === 0) return <Banner tone="info" message={t('riders.none')} />;
  return (
    <>
      <RowGroup>
        {candidates.map((member) => (
          <Row
            key={member.id}
            avatar={member}
            title={member.displayName}
            accessibilityLabel={t('riders.rides', { name: member.displayName })}
            toggle={{
              value: riderIds.includes(member.id),
              disabled: change.busy,
              onChange: (rides) => choose(member, rides),
            }}
          />
        ))}
      </RowGroup>
      {asking && (
        <Banner
          tone="info"
          message={t('riders.nameNotice', { name: asking.displayName })}
          action={{
            label: t('riders.agree'),
            busy: change.busy,
            onPress: () => change.run(asking, true),
          }}
        />
      )}
      <ErrorBanner error={change.error} />
    </>
  );
}
