import { StyleSheet, View } from 'react-native';
import { fetchVisibility, saveViewer, setPaused } from '../api/sharing';
import Banner from '../components/ui/Banner';
import FamilyLoaded from '../components/family/FamilyLoaded';
import Loaded from '../components/ui/Loaded';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Screen from '../components/ui/Screen';
import SectionLabel from '../components/ui/SectionLabel';
import Text from '../components/ui/Text';
import ViewerCard from '../components/visibility/ViewerCard';
import { useFamily } from '../context/FamilyContext';
import { useSession } from '../context/SessionContext';
import { useAction } from '../hooks/useAction';
import { useNow } from '../hooks/useNow';
import { useResource } from '../hooks/useResource';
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
  const whom =
    memberId === session.member.id ? t('visibility.me') : (memberWith(memberId)?.displayName ?? '');

  const pause = useAction(async (paused) => {
    await setPaused(memberId, paused);
    await visibility.reload();
  });
  async function changeViewer(viewer) {
    await saveViewer(memberId, viewer);
    await visibility.reload();
  }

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
            onChange={mayChange ? changeViewer : undefined}
          />
        ))}
      </View>
    );
  }

  return (
    <Screen title={t('visibility.title', { whom })} onRefresh={visibility.reload}>
      <Loaded resource={visibility}>
        {({ viewers, shares, sharingPaused }) => (
          <>
            {sharingPaused && <Banner icon="pause-circle" message={t('visibility.paused')} />}
            {mayChange && (
              <RowGroup>
                <Row
                  icon="pause"
                  tone="warning"
                  title={t('visibility.pause')}
                  subtitle={t('visibility.pauseHint')}
                  toggle={{ value: sharingPaused, disabled: pause.busy, onChange: pause.run }}
                />
              </RowGroup>
            )}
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
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
