import { StyleSheet, View } from 'react-native';
import Avatar from '../components/ui/Avatar';
import Battery from '../components/location/Battery';
import Card from '../components/ui/Card';
import ChildActions from '../components/children/ChildActions';
import EmptyState from '../components/ui/EmptyState';
import FamilyLoaded from '../components/family/FamilyLoaded';
import MapCanvas from '../components/map/MapCanvas';
import OfflineBanner from '../components/ui/OfflineBanner';
import PickupButton from '../components/pickups/PickupButton';
import RecentArrivals from '../components/places/RecentArrivals';
import RemoveMemberRow from '../components/family/RemoveMemberRow';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Screen from '../components/ui/Screen';
import Text from '../components/ui/Text';
import { useFamily } from '../context/FamilyContext';
import { useNearAddress } from '../hooks/useNearAddress';
import { useNow } from '../hooks/useNow';
import { usePresence } from '../hooks/usePresence';
import { t } from '../i18n';
import { radius, spacing } from '../theme';
import { formatAgo, formatDistance, formatMoment, formatSince } from '../utils/format';
import { memberPin, memberStatus } from '../utils/memberStatus';

export default function MemberDetailScreen({ route }) {
  const { members, places, me, stale, refreshFamily } = useFamily();
  const now = useNow();
  const member = members.find(({ id }) => id === route.params.memberId);
  usePresence(member?.canSee.live && member !== me ? [member.id] : []);
  const status = member && memberStatus(member, { now, stale });
  const address = useNearAddress(status?.location);

  if (!member) {
    return (
      <Screen title={t('member.title')}>
        <FamilyLoaded>
          <EmptyState
            icon="person"
            title={t('member.goneTitle')}
            message={t('member.goneMessage')}
          />
        </FamilyLoaded>
      </Screen>
    );
  }

  const { location, muted } = status;
  const pins = location ? [memberPin(member, status)] : [];
  const facts = factsAbout(member, status, address, now);

  return (
    <Screen
      title={member.displayName}
      subtitle={t(`roles.${member.role}`)}
      onRefresh={refreshFamily}
    >
      <OfflineBanner />
      <Card style={styles.summary}>
        <Avatar member={member} size={52} ring={status.tone} muted={muted || status.hidden} />
        <View style={styles.words}>
          <Text variant="heading" tone={status.tone} testID="member-status">
            {status.label}
          </Text>
          <Text variant="supporting">{status.explanation}</Text>
        </View>
      </Card>
      {location && (
        <MapCanvas
          label={t('member.map', { name: member.displayName })}
          pins={pins}
          circles={places}
          focus={pins}
          style={styles.map}
        />
      )}
      <PickupButton member={member} />
      {facts.length > 0 && (
        <RowGroup>
          {facts.map((fact) => (
            <Row key={fact.icon} {...fact} />
          ))}
        </RowGroup>
      )}
      <RecentArrivals
        member={member}
        below={
          <>
            <ChildActions member={member} />
            <RemoveMemberRow member={member} />
          </>
        }
      />
    </Screen>
  );
}

function factsAbout({ tracking }, { location, place, muted, hidden }, address, now) {
  const accuracy = location?.accuracyM
    ? t('member.within', { distance: formatDistance(location.accuracyM) })
    : t('member.accuracyUnknown');
  return [
    place && {
      icon: 'home',
      title: place.label,
      subtitle: place.since && t('member.since', { since: formatSince(place.since, now) }),
    },
    location && {
      icon: 'locate',
      tone: 'info',
      title: address ? t('member.lastPositionNear', { address }) : t('member.lastPosition'),
      subtitle: `${formatMoment(location.recordedAt, now)} · ${accuracy}`,
    },
    !hidden &&
      tracking?.lastHeardAt && {
        icon: 'phone-portrait',
        tone: 'success',
        title: t('member.lastHeard'),
        subtitle: formatAgo(tracking.lastHeardAt, now),
        trailing: <Battery percent={location?.batteryPct} muted={muted} />,
      },
  ].filter(Boolean);
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: spacing.xs / 2 },
  map: { height: 220, borderRadius: radius.card },
});
