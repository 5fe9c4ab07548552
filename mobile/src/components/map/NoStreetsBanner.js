import { useEffect, useState } from 'react';
import { logFailure } from '../../api/logFailure';
import { readStored, writeStored } from '../../api/storage';
import { useHasStreets } from '../../hooks/useHasStreets';
import { t } from '../../i18n';
import Banner from '../ui/Banner';

const SEEN_KEY = 'pref:noStreetsSeen';

/** Explains the browser's blank map, until the reader says that they have seen it. */
export default function NoStreetsBanner() {
  const hasStreets = useHasStreets();
  const [isSeen, setIsSeen] = useState(true);

  useEffect(() => {
    readStored(SEEN_KEY, false).then(setIsSeen, logFailure('read a preference'));
  }, []);

  function dismiss() {
    setIsSeen(true);
    writeStored(SEEN_KEY, true).catch(logFailure('save a preference'));
  }

  if (isSeen || hasStreets !== false) return null;
  return (
    <Banner
      tone="info"
      icon="map-outline"
      message={t('map.noStreets')}
      action={{ label: t('map.noStreetsSeen'), onPress: dismiss }}
    />
  );
}
