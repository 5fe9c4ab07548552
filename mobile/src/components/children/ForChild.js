import { Fragment } from 'react';
import { useFamily } from '../../context/FamilyContext';
import { useSession } from '../../context/SessionContext';
import { t } from '../../i18n';
import EmptyState from '../ui/EmptyState';
import FamilyLoaded from '../family/FamilyLoaded';
import Screen from '../ui/Screen';

/** Shows `children(child)` to a guardian, or else a screen that says why it cannot. */
export default function ForChild({ memberId, title, children }) {
  const { isGuardian } = useSession();
  const { members } = useFamily();
  const child = members.find(({ id, role }) => id === memberId && role === 'child');
  if (child && isGuardian) return <Fragment key={child.id}>{children(child)}</Fragment>;

  const problem = isGuardian ? 'gone' : 'guardiansOnly';
  return (
    <Screen title={title}>
      <FamilyLoaded>
        <EmptyState
          icon={isGuardian ? 'person' : 'lock-closed'}
          title={t(`child.${problem}.title`)}
          message={t(`child.${problem}.message`)}
        />
      </FamilyLoaded>
    </Screen>
  );
}
