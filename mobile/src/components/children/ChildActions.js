import { useNavigation } from '@react-navigation/native';
import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSession } from '../../context/SessionContext';
import { t } from '../../i18n';
import WithdrawConsentRow from '../consent/WithdrawConsentRow';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionLabel from '../ui/SectionLabel';

const CONSENT_TONES = { verified: 'success', pending: 'warning', failed: 'danger' };

/** What a guardian can do with a child's profile. */
export default function ChildActions({ member }) {
  const navigation = useNavigation();
  const { isGuardian } = useSession();
  if (!isGuardian || member.role !== 'child') return null;

  const { consentStatus, deviceId } = member;
  const hasConsent = consentStatus === 'verified';
  const opens = (screen) => () => navigation.navigate(screen, { memberId: member.id });

  function openToday() {
    const [from, until] = [startOfToday(), startOfTomorrow()].map((day) => day.toISOString());
    navigation.navigate('ChildDay', { memberId: member.id, from, until });
  }

  return (
    <>
      <SectionLabel>{t('child.section')}</SectionLabel>
      <RowGroup>
        {hasConsent && (
          <Row
            icon="map"
            title={t('child.today')}
            subtitle={t('child.todayHint')}
            onPress={openToday}
          />
        )}
        <Row
          icon="shield-checkmark"
          title={t('child.consentStatus')}
          pill={{ label: t(`child.consent.${consentStatus}`), tone: CONSENT_TONES[consentStatus] }}
          onPress={opens('Consent')}
        />
        {hasConsent && (
          <Row
            icon="qr-code"
            title={t('deviceSetup.newDevice')}
            subtitle={t(deviceId ? 'child.hasDevice' : 'child.hasNoDevice')}
            onPress={opens('DeviceSetup')}
          />
        )}
        <Row icon="pencil" title={t('common.edit')} onPress={opens('EditChild')} />
        <Row icon="eye" tone="info" title={t('child.visibility')} onPress={opens('Visibility')} />
        <Row
          icon="folder-open"
          tone="info"
          title={t('child.data')}
          subtitle={t('child.dataHint')}
          onPress={opens('ChildData')}
        />
        {hasConsent && <WithdrawConsentRow child={member} />}
      </RowGroup>
    </>
  );
}
