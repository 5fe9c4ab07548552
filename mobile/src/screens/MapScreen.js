import { useState } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fetchRegionMiddle } from '../api/region';
import AddSomeoneCard from '../components/family/AddSomeoneCard';
import AlertsButton from '../components/alerts/AlertsButton';
import Card from '../components/ui/Card';
import FamilyLoaded from '../components/family/FamilyLoaded';
import IconButton from '../components/ui/IconButton';
import MapCanvas from '../components/map/MapCanvas';
import MapPanel from '../components/map/MapPanel';
import MemberRow from '../components/family/MemberRow';
import NoStreetsBanner from '../components/map/NoStreetsBanner';
import OfflineBanner from '../components/ui/OfflineBanner';
import OwnTrackingCard from '../components/location/OwnTrackingCard';
import PickupBanner from '../components/pickups/PickupBanner';
import RideBanner from '../components/driving/RideBanner';
import SharingBanners from '../components/location/SharingBanners';
import Text from '../components/ui/Text';
import { useFamily } from '../context/FamilyContext';
import { useSession } from '../context/SessionContext';
import { useNow } from '../hooks/useNow';
import { usePresence } from '../hooks/usePresence';
import { useResource } from '../hooks/useResource';
import { t } from '../i18n';
import { column, radius, spacing, TOUCH_TARGET } from '../theme';
import { memberPin, memberStatus } from '../utils/memberStatus';

const FIT_BUTTON_CORNER = { width: spacing.lg + TOUCH_TARGET, height: spacing.xxl + TOUCH_TARGET };
// On a shorter screen, a note above the map would leave too little of it.
const ROOMY_HEIGHT = 700;

export default function MapScreen({ navigation }) {
  const { family, isGuardian } = useSession();
  const { members, places, me, loaded, stale } = useFamily();
  const safeTop = useSafeAreaInsets().top;
  const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const streetsNote = Platform.OS === 'web' && <NoStreetsBanner />;
  const now = useNow();
  const [insets, setInsets] = useState({ top: 0, bottom: 0 });
  const [fitKey, setFitKey] = useState(0);

  const others = members.filter((member) => member !== me);
  usePresence(others.filter(({ canSee }) => canSee.live).map(({ id }) => id));

  const entries = (me ? [...others, me] : others).map((member) => ({
    member,
    status: memberStatus(member, { now, stale }),
    onPress: () => navigation.navigate('MemberDetail', { memberId: member.id }),
  }));
  const pins = entries
    .filter(({ status }) => status.location)
    .map(({ member, status, onPress }) => ({ ...memberPin(member, status), onPress }));

  // With nothing to show yet, the map opens on the server's region and not on a blank world.
  const isEmpty = loaded && pins.length + places.length === 0;
  const region = useResource(async () => (isEmpty ? fetchRegionMiddle() : null), {
    variant: isEmpty,
  });

  const addSomeone = () => navigation.navigate('AddMember');
  const cover = (edge, height) => setInsets((last) => ({ ...last, [edge]: height }));

  return (
    <View style={styles.screen}>
      <MapCanvas
        label={t('map.label')}
        pins={pins}
        circles={places}
        focus={pins}
        center={region.data}
        fitKey={fitKey}
        insets={insets}
        coveredCorner={FIT_BUTTON_CORNER}
        style={StyleSheet.absoluteFill}
      />
      <View
        onLayout={({ nativeEvent }) => cover('top', nativeEvent.layout.height)}
        style={[styles.top, { paddingTop: safeTop + spacing.md }]}
      >
        <View style={styles.header}>
          <Card style={styles.name}>
            <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {family?.name}
            </Text>
          </Card>
          <View style={styles.space} />
          {isGuardian && (
            <IconButton icon="person-add-outline" label={t('map.addMember')} onPress={addSomeone} />
          )}
          <AlertsButton />
        </View>
        <ScrollView style={styles.notices} contentContainerStyle={styles.noticeList}>
          <OfflineBanner />
          <PickupBanner />
          <RideBanner />
          <SharingBanners />
          {isRoomy && streetsNote}
        </ScrollView>
      </View>
      <View style={styles.space}>
        {pins.length + places.length > 0 && (
          <View style={styles.fit}>
            <IconButton
              icon="scan-outline"
              label={t('map.showEveryone')}
              onPress={() => setFitKey(fitKey + 1)}
            />
          </View>
        )}
      </View>
      <MapPanel
        title={loaded ? t('map.members', { count: members.length }) : t('map.family')}
        onCover={(height) => cover('bottom', height)}
      >
        <FamilyLoaded compact>
          {others.length === 0 && <AddSomeoneCard onAdd={addSomeone} />}
        </FamilyLoaded>
        {!isGuardian && <OwnTrackingCard />}
        <View>
          {entries.map((entry) => (
            <MemberRow key={entry.member.id} isMe={entry.member === me} {...entry} />
          ))}
        </View>
        {!isRoomy && streetsNote}
        {isGuardian && <OwnTrackingCard />}
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: {
    ...column,
    maxHeight: '44%',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  name: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: 0,
    borderRadius: radius.full,
  },
  space: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  notices: { flexGrow: 0 },
  noticeList: { gap: spacing.sm },
  fit: { position: 'absolute', right: spacing.lg, bottom: spacing.xxl },
});
