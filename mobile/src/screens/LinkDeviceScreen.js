import { deviceLinkInput } from '@family/common/childInputs';
import { useState } from 'react';
import { Platform } from 'react-native';
import { linkDevice } from '../api/children';
import { logFailure } from '../api/logFailure';
import { signOut } from '../api/session';
import Banner from '../components/ui/Banner';
import Button from '../components/ui/Button';
import QrScanner from '../components/children/QrScanner';
import Field from '../components/ui/Field';
import LoadingState from '../components/ui/LoadingState';
import OnboardingFrame from '../components/accounts/OnboardingFrame';
import OpenInAppButton from '../components/accounts/OpenInAppButton';
import Text from '../components/ui/Text';
import { useFeedback } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';
import { useAction } from '../hooks/useAction';
import { t } from '../i18n';
import { flushQueue } from '../tracking';
import { deviceCodeIn } from '../utils/links';

/** Makes this a child's device. A link that opened the app does nothing until it is tapped. */
export default function LinkDeviceScreen({ navigation, route }) {
  const { account, member, startSession } = useSession();
  const { confirm } = useFeedback();
  const [pasted, setPasted] = useState('');
  const [isScanning, setIsScanning] = useState(true);
  const givenCode = route.params?.code;
  const holder = (member ?? account)?.displayName;

  const link = useAction(
    async (code) => {
      setIsScanning(false);
      const { data: input } = deviceLinkInput.safeParse({ code, platform: Platform.OS });
      if (!input) throw new Error(t('linkDevice.notOurs'));
      if (holder && !(await confirm(takeOverQuestion(holder)))) return;
      if (member) await flushQueue().catch(logFailure('upload before linking'));
      const { deviceToken } = await linkDevice(input);
      if (account) await signOut().catch(logFailure('sign out before linking'));
      await startSession({ deviceToken });
    },
    { inline: true },
  );
  const linkFrom = (text) => link.run(deviceCodeIn(text));

  function scanAgain() {
    navigation.setParams({ code: undefined });
    setIsScanning(true);
  }

  return (
    <OnboardingFrame
      icon="qr-code"
      title={t('welcome.childDevice')}
      subtitle={t(givenCode ? 'linkDevice.fromLink' : 'linkDevice.howTo')}
      footer={givenCode && <OpenInAppButton path={`link/${encodeURIComponent(givenCode)}`} />}
    >
      {holder && <Banner message={t('linkDevice.inUse', { name: holder })} />}
      {link.error && !isScanning && (
        <Banner tone="danger" title={t('linkDevice.refused')} message={link.error.message} />
      )}
      {givenCode ? (
        <>
          <Text center>{t('linkDevice.effect')}</Text>
          <Button
            label={t('linkDevice.link')}
            busy={link.busy}
            onPress={() => link.run(givenCode)}
          />
          {link.error && <Button variant="link" label={t('linkDevice.scan')} onPress={scanAgain} />}
        </>
      ) : (
        <>
          {isScanning && <QrScanner onScan={linkFrom} />}
          {link.busy && <LoadingState />}
          {!isScanning && !link.busy && (
            <Button label={t('linkDevice.scan')} icon="camera" onPress={scanAgain} />
          )}
          <Field
            label={t('linkDevice.paste')}
            icon="link"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            value={pasted}
            onChangeText={setPasted}
            onSubmitEditing={() => linkFrom(pasted)}
          />
          <Button
            label={t('linkDevice.link')}
            variant="plain"
            disabled={pasted.trim() === ''}
            onPress={() => linkFrom(pasted)}
          />
        </>
      )}
    </OnboardingFrame>
  );
}

function takeOverQuestion(name) {
  return {
    title: t('linkDevice.takeOverTitle'),
    message: t('linkDevice.inUse', { name }),
    confirmLabel: t('linkDevice.takeOver'),
    danger: true,
  };
}
