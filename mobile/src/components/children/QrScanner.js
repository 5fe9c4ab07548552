import { Camera, CameraView } from 'expo-camera';
import { useState } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useOnScreen } from '../../hooks/useOnScreen';
import { useResource } from '../../hooks/useResource';
import { t } from '../../i18n';
import { radius } from '../../theme';
import { prepareQrReader } from '../../utils/qrReader';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import LoadingState from '../ui/LoadingState';

const QR_ONLY = { barcodeTypes: ['qr'] };

async function readPermission() {
  await prepareQrReader();
  return Camera.getCameraPermissionsAsync();
}

/** The camera, once it is allowed. `onScan` gets a code's text, many times a second. */
export default function QrScanner({ onScan }) {
  const onScreen = useOnScreen();
  const { data: permission, error, loading, setData } = useResource(readPermission);
  const [isBroken, setIsBroken] = useState(false);
  const ask = useAction(async () => setData(await Camera.requestCameraPermissionsAsync()));
  const settings = useAction(() => Linking.openSettings());

  if (loading) return <LoadingState />;
  if (error || isBroken) return <Banner icon="camera" message={t('linkDevice.noCamera')} />;
  if (permission.status === 'undetermined') {
    return <Button label={t('linkDevice.scan')} icon="camera" busy={ask.busy} onPress={ask.run} />;
  }
  if (!permission.granted) {
    const action =
      permission.canAskAgain || Platform.OS === 'web'
        ? { label: t('common.retry'), onPress: ask.run }
        : { label: t('tracking.banner.settings'), onPress: settings.run };
    return <Banner icon="camera" message={t('linkDevice.cameraDenied')} action={action} />;
  }
  return (
    <View accessible role="img" aria-label={t('linkDevice.viewfinder')} style={styles.frame}>
      {onScreen && (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={() => setIsBroken(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: radius.card, overflow: 'hidden' },
});
