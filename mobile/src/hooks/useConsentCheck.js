import { SECOND } from '@family/common/time';
import { useEffect, useState } from 'react';
import { fetchChildConsent, pollConsent, returnToConsent, startConsent } from '../api/consents';
import { useSession } from '../context/SessionContext';
import { openPaymentPage } from '../utils/paymentPage';
import { useAction } from './useAction';
import { useLatest } from './useLatest';
import { useOnScreen } from './useOnScreen';
import { useResource } from './useResource';

const POLL_MS = SECOND;
const OPEN_STATES = ['created', 'authorized', 'voided'];

/**
 * A child's consent, followed until it is final. The server is the only record, so the app keeps
 * nothing that closing it could lose. `wasOpen` says that this screen saw the check under way.
 */
export function useConsentCheck(memberId) {
  const { member: me } = useSession();
  const onScreen = useOnScreen();
  const resource = useResource(() => fetchChildConsent(memberId), { events: ['family:changed'] });
  const [pagesClosed, setPagesClosed] = useState(0);
  const [pollError, setPollError] = useState(null);
  const [wasOpen, setWasOpen] = useState(false);

  const consent = resource.data?.consent;
  const openId = OPEN_STATES.includes(consent?.state) ? consent.id : null;
  if (openId && !wasOpen) setWasOpen(true);

  const { reload } = resource;
  const show = useLatest((newer) => resource.setData((last) => ({ ...last, consent: newer })));

  // After a cold start, on coming to the foreground and when the payment page closes, the app tells
  // the server that the guardian is back. It then polls until the consent is final.
  useEffect(() => {
    if (!openId || !onScreen) return undefined;
    let isStopped = false;
    let timer;
    async function follow(ask) {
      const { newer, error = null } = await ask(openId).then(
        (reply) => ({ newer: reply }),
        (failure) => ({ error: failure }),
      );
      if (isStopped) return;
      setPollError(error);
      if (newer) show(newer);
      else if (error.status === 404) reload();
      const asksAgain = error && error.status !== 429;
      timer = setTimeout(() => follow(asksAgain ? ask : pollConsent), POLL_MS);
    }
    follow(returnToConsent);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [openId, onScreen, pagesClosed, show, reload]);

  const start = useAction(async () => show(await startConsent(memberId)));
  const isPayer = consent?.payerMemberId === me.id;
  const pay = useAction(async () => {
    // Starting again makes this guardian the payer. The page opens without waiting for that call,
    // because a browser blocks a popup that does not follow the tap at once.
    await Promise.all([openPaymentPage(consent.paymentUrl), isPayer || start.run()]);
    setPagesClosed((count) => count + 1);
  });

  return { resource, consent, wasOpen, isPayer, start, pay, pollError: openId && pollError };
}
