import { StyleSheet, View } from 'react-native';
import { fetchVisibility } from '../api/sharing';
import SharedStops from '../components/driving/SharedStops';
import FamilyLoaded from '../components/family/FamilyLoaded';
import Loaded from '../components/ui/Loaded';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Screen from '../components/ui/Screen';
import SectionLabel from '../components/ui/SectionLabel';
import Text from '../components/ui/Text';
import PauseSwitch from '../components/visibility/PauseSwitch';
import ViewerCard from '../components/visibility/ViewerCard';
import { useFamily } from '../context/FamilyContext';
import { useSession } from '../context/SessionContext';
import { useNow } from '../hooks/useNow';
import { useResource } from '../hooks/useResource';
import { useViewerSwitches } from '../hooks/useViewerSwitches';
import { t } from '../i18n';
import { spacing } from '../theme';
import { formatMoment, formatTime } from '../utils/format';

const CHANGES = ['family:changed', 'pickup:update', 'carpool:changed'];

export default function VisibilityScreen({ route }) {
  const session = useSession();
  const { members } = useFamily();
  const now = useNow();
  const memberId = route.params?.memberId ?? session.member.id;
  const visibility = useResource(() => fetchVisibility(memberId), {
    key: memberId,
    events: CHANGES,
  });
  const mayChange = session.status === 'member';
  const memberWith = (id) => members.find((member) => member.id === id);
  const subject = memberWith(memberId);
  const whom = memberId === session.member.id ? t('visibility.me') : (subject?.displayName ?? '');
  const { change, switchesOf } = useViewerSwitches(memberId, visibility);

  function group(name, viewers) {
    const known = members.flatMap(({ id }) => viewers.filter((viewer) => viewer.memberId === id));
    if (known.length === 0 && name === 'cannotSee') return null;
    return (
      <View testID={name} style={styles.group}>
        <SectionLabel>{t(`visibility.${name}`, { whom })}</SectionLabel>
        {known.length === 0 && <Text tone="supporting">{t('visibility.nobody')}</Text>}
        {known.map((viewer) => (
          <ViewerCard
            key={viewer.memberId}
            member={memberWith(viewer.memberId)}
            viewer={viewer}
            switches={switchesOf(viewer)}
            onChange={mayChange ? change : undefined}
          />
        ))}
      </View>
    );
  }

  return (
    <Screen title={t('visibility.title', { whom })} onRefresh={visibility.reload}>
      {subject && <PauseSwitch member={subject} mayChange={mayChange} />}
      <Loaded resource={visibility}>
        {({ viewers, shares }) => (
          <>
            <FamilyLoaded compact>
              {group(
                'canSee',
                viewers.filter(({ live, places }) => live || places),
              )}
              {group(
                'cannotSee',
                viewers.filter(({ live, places }) => !live && !places),
              )}
            </FamilyLoaded>
            <Text variant="supporting">
              {t(mayChange ? 'visibility.neverCovert' : 'visibility.askGuardian')}
            </Text>
            {shares.length > 0 && (
              <>
                <SectionLabel>{t('visibility.shares')}</SectionLabel>
                <RowGroup>
                  {shares.map(({ kind, id, name, from, until }) => (
                    <Row
                      key={id}
                      icon={kind === 'leg' ? 'people' : 'car'}
                      title={t(`visibility.share.${kind}`, { name })}
                      subtitle={`${formatMoment(from, now)} – ${formatTime(until)}`}
                    />
                  ))}
                </RowGroup>
              </>
            )}
            <SharedStops />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
