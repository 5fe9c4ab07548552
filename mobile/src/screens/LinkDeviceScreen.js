import { useState } from 'react';
import Banner from '../components/ui/Banner';
import Button from '../components/ui/Button';
import QrScanner from '../components/children/QrScanner';
import Field from '../components/ui/Field';
import LoadingState from '../components/ui/LoadingState';
import OnboardingFrame from '../components/accounts/OnboardingFrame';
import OpenInAppButton from '../components/accounts/OpenInAppButton';
import Text from '../components/ui/Text';
import { useAction } from '../hooks/useAction';
import { useDeviceLinking } from '../hooks/useDeviceLinking';
import { t } from '../i18n';
import { readLink } from '../utils/links';

/** Makes this a child's device. A link that opened the app does nothing until it is tapped. */
export default function LinkDeviceScreen({ navigation, route }) {
  const linking = useDeviceLinking();
  const [pasted, setPasted] = useState('');
  const [isScanning, setIsScanning] = useState(true);
  const [tried, setTried] = useState(null);
  const { code, server } = route.params ?? {};
  // A link that was tapped in a message may have taken the sentence's full stop along.
  const givenCode = code && (readLink(`/link/${code}`)?.code ?? code);
  const { holder } = linking;

  const link = useAction(
    async (found) => {
      setIsScanning(false);
      setTried(found);
      if (found?.kind !== 'link') throw new Error(t('linkDevice.notOurs'));
      await linking.link(found);
    },
    { inline: true },
  );
  const linkFrom = (text) => link.run(readLink(text));
  // With no answer the link may have been made, and sending the request again finishes it.
  const isUnanswered = link.error?.offline || link.error?.status >= 500;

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
        <Banner
          tone="danger"
          title={t(isUnanswered ? 'linkDevice.unfinished' : 'linkDevice.refused')}
          message={link.error.message}
          action={isUnanswered && { label: t('common.retry'), onPress: () => link.run(tried) }}
        />
      )}
      {givenCode ? (
        <>
          <Text center>{t('linkDevice.effect')}</Text>
          <Button
            label={t('linkDevice.link')}
            busy={link.busy}
            onPress={() => link.run({ kind: 'link', code: givenCode, server })}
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
