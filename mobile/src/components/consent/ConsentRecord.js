import { format } from 'date-fns/format';
import { useFamily } from '../../context/FamilyContext';
import { t } from '../../i18n';
import Banner from '../ui/Banner';
import ConsentSteps from './ConsentSteps';
import PrivacyPolicyLink from '../children/PrivacyPolicyLink';

export default function ConsentRecord({ consent }) {
  const guardian = useFamily().members.find(({ id }) => id === consent.guardianMemberId);
  const record = t('consent.record', {
    guardian: guardian?.displayName ?? t('consent.formerGuardian'),
    when: format(consent.completedAt, 'PPp'),
    version: consent.noticeVersion,
  });
  return (
    <>
      <Banner tone="success" title={t('consent.neverCharged')} message={record} />
      <ConsentSteps state="verified" />
      <PrivacyPolicyLink />
    </>
  );
}
