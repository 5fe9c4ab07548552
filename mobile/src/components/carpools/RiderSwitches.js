import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { setRider } from '../../api/carpools';
import { useFamily } from '../../context/FamilyContext';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import Banner from '../ui/Banner';
import ErrorBanner from '../ui/ErrorBanner';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

/**
 * The family's own riders for a `scope` of `setRider`. The guardian is asked before a child's name is
 * shared, unless it is one of `agreedIds`. `onLeave` is called before another screen opens.
 */
export default function RiderSwitches({
  scope,
  riderIds,
  agreedIds = [],
  describe,
  onChanged,
  onLeave,
}) {
  const navigation = useNavigation();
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
    rides && member.role === 'child' && !agreedIds.includes(member.id)
      ? setAsking(member)
      : change.run(member, rides);
  const candidates = members.filter(({ id, role }) => role !== 'guardian' || riderIds.includes(id));

  function addChild() {
    onLeave?.();
    navigation.navigate('AddChild');
  }

  if (candidates.length === 0) {
    const action = { label: t('riders.addChild'), onPress: addChild };
    return <Banner tone="info" message={t('riders.none')} action={action} />;
  }
  return (
    <>
      <RowGroup>
        {candidates.map((member) => (
          <Row
            key={member.id}
            avatar={member}
            title={member.displayName}
            subtitle={describe?.(member)}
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
