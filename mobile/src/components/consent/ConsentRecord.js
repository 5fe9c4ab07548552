import { format } from 'date-fns/format';
import { useFamily } from '../../context/FamilyContext';
import { t } from '../../i18n';
import Banner from '../ui/Banner';
import ConsentSteps from './ConsentSteps';
import PrivacyPolicyLink from '../children/PrivacyPolicyLink';

export default function ConsentRecord({ consent }) {
  const { members } = useFamily();
  const { guardianMemberId, payerMemberId } = consent;
  const names = [...new Set([guardianMemberId, payerMemberId])].map(
    (memberId) =>
      members.find(({ id }) => id === memberId)?.displayName ?? t('consent.formerGuardian'),
  );
  const record = t('consent.record', {
    guardian:
      names.length > 1 ? t('consent.both', { first: names[0], second: names[1] }) : names[0],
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
