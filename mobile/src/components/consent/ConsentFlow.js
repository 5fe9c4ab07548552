import { NOTICE_VERSION } from '@family/common/consentInputs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { useConsentCheck } from '../../hooks/useConsentCheck';
import { useOnScreen } from '../../hooks/useOnScreen';
import { t } from '../../i18n';
import PrivacyPolicyLink from '../children/PrivacyPolicyLink';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Loaded from '../ui/Loaded';
import Screen from '../ui/Screen';
import ConsentNotice from './ConsentNotice';
import ConsentProgress from './ConsentProgress';
import ConsentRecord from './ConsentRecord';

const SHOW_VERIFIED_MS = 700;

/** `resumedId` is a consent that the app was reopened on, which goes on to the QR code too. */
export default function ConsentFlow({ child, resumedId }) {
  const navigation = useNavigation();
  const onScreen = useOnScreen();
  const { member: me } = useSession();
  const { resource, consent, wasOpen, isPayer, start, pay, pollError } = useConsentCheck(child.id);
  const [agreedHere, setAgreedHere] = useState(false);

  const { id: memberId, displayName: name } = child;
  const isVerified = consent?.state === 'verified';
  // Only the guardian who paid goes on to the QR code, because a second code would cancel the
  // first.
  const goesOn = onScreen && isVerified && isPayer && (wasOpen || consent.id === resumedId);

  useEffect(() => {
    if (!goesOn) return undefined;
    const goOn = () => navigation.replace('DeviceSetup', { memberId, after: 'consent' });
    const timer = setTimeout(goOn, SHOW_VERIFIED_MS);
    return () => clearTimeout(timer);
  }, [goesOn, navigation, memberId]);

  // Each guardian agrees to the notice before paying, and agrees again after a withdrawal.
  function needsNotice() {
    if (!consent || consent.withdrawnAt) return true;
    const isMine = consent.guardianMemberId === me.id && consent.noticeVersion === NOTICE_VERSION;
    return ['created', 'failed'].includes(consent.state) && !isMine && !agreedHere;
  }

  function stage({ canCheckCards }) {
    const reason = consent?.failureReason && t(`consent.failures.${consent.failureReason}`);
    if (!canCheckCards && !isVerified) {
      return (
        <>
          {consent?.failureReason === 'testCard' && <Banner tone="info" message={reason} />}
          <EmptyState
            icon="card"
            tone="warning"
            title={t('consent.noProcessor.title')}
            message={t('consent.noProcessor.message', { name })}
            action={{
              label: t('common.done'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
            }}
          />
          <PrivacyPolicyLink />
        </>
      );
    }
    if (needsNotice()) {
      // Agreeing must not take an open page away from the guardian who is paying on it.
      const agree = async () => setAgreedHere(Boolean(consent?.paymentUrl) || (await start.run()));
      return (
        <>
          {reason && <Banner tone="info" message={reason} />}
          <ConsentNotice name={name} busy={start.busy} onAgree={agree} />
        </>
      );
    }
    if (reason) {
      const retry = { label: t('consent.retry'), busy: start.busy, onPress: start.run };
      return (
        <EmptyState
          icon="card"
          tone="danger"
          title={t('consent.failed')}
          message={reason}
          action={retry}
        />
      );
    }
    if (isVerified) return <ConsentRecord consent={consent} />;
    return <ConsentProgress consent={consent} isPayer={isPayer} pay={pay} pollError={pollError} />;
  }

  const footer = isVerified && !goesOn && !child.deviceId && (
    <Button
      label={t('deviceSetup.newDevice')}
      icon="qr-code-outline"
      onPress={() => navigation.replace('DeviceSetup', { memberId })}
    />
  );

  return (
    <Screen title={t('consent.title')} subtitle={t('consent.subtitle', { name })} footer={footer}>
      <Loaded resource={resource}>
        {({ testMode, canCheckCards }) => (
          <>
            {(isVerified ? consent.testMode : testMode) && (
              <Banner icon="flask" message={t('consent.testMode')} />
            )}
            {stage({ canCheckCards })}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
