import { t } from '../../i18n';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ErrorBanner from '../ui/ErrorBanner';
import Text from '../ui/Text';
import ConsentSteps from './ConsentSteps';

/** A check that is under way. It offers no Retry, which could only lead to a second hold. */
export default function ConsentProgress({ consent, isPayer, pay, pollError }) {
  const { state, paymentUrl, processorUnreachable, processorMisconfigured } = consent;
  const stage = state === 'created' ? 'toPay' : 'paid';
  return (
    <>
      <ErrorBanner error={pollError} />
      {processorUnreachable && (
        <Banner title={t('consent.unreachable')} message={t(`consent.${stage}.unreachable`)} />
      )}
      {processorMisconfigured && (
        <Banner
          tone="danger"
          title={t('consent.misconfigured')}
          message={t(`consent.${stage}.misconfigured`)}
        />
      )}
      {paymentUrl && !isPayer && <Banner tone="info" message={t('consent.otherPayer')} />}
      <Card>
        <Text variant="heading">{t(`consent.${stage}.title`)}</Text>
        <Text tone="supporting">{t(`consent.${stage}.message`)}</Text>
        {paymentUrl &&
          (pay.busy ? (
            <Banner tone="info" icon="open-outline" message={t('consent.pageIsOpen')} />
          ) : (
            <Button label={t('consent.openPage')} icon="card-outline" onPress={pay.run} />
          ))}
      </Card>
      <ConsentSteps
        state={state}
        isWorking={!processorMisconfigured && (!paymentUrl || pay.busy)}
      />
    </>
  );
}
