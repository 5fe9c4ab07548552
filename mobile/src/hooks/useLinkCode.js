import { LINK_CODE_LIFETIME_MS } from '@family/common/limits';
import { useEffect, useState } from 'react';
import { createLinkCode, fetchLink } from '../api/children';
import { useFamily } from '../context/FamilyContext';
import { useFeedback } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';
import { t } from '../i18n';
import { useAction } from './useAction';
import { useResource } from './useResource';

/**
 * Makes a child's link code at once, and again on `make.run`. It first asks about a device or
 * another guardian's code that this would end. `onCancel` is called for a no with nothing on show.
 * `outcome` is null while the code stands, and then 'linked', 'replaced', 'cancelled' or 'noConsent'.
 */
export function useLinkCode(child, onCancel) {
  const { confirm } = useFeedback();
  const { member: me } = useSession();
  const { members } = useFamily();
  const [code, setCode] = useState(null);
  // Each code has its own key, so that a reply about an earlier code is never read as ending this
  // one.
  const link = useResource(() => fetchLink(child.id), {
    key: code?.id,
    events: ['family:changed'],
  });

  function wordsFor(newest) {
    const maker = members.find(({ id }) => id === newest?.createdByMemberId);
    return {
      name: child.displayName,
      guardian: maker?.displayName ?? t('deviceSetup.someGuardian'),
    };
  }

  const make = useAction(
    async () => {
      const current = await fetchLink(child.id);
      if (current.consentStatus !== 'verified') return link.setData(current);
      const isOthersCode = current.code?.usable && current.code.createdByMemberId !== me.id;
      const ended = current.deviceId ? 'device' : isOthersCode && 'code';
      if (ended && !(await confirm(question(ended, wordsFor(current.code))))) {
        return code ? undefined : onCancel();
      }
      setCode(null);
      // The time is counted on this phone's clock, so that a wrong clock does no harm.
      const expiresAt = Date.now() + LINK_CODE_LIFETIME_MS;
      const { id, url } = await createLinkCode(child.id);
      return setCode({ id, url, expiresAt });
    },
    { inline: true },
  );

  const { run } = make;
  useEffect(() => {
    run();
  }, [run]);

  return { code, make, outcome: outcomeOf(code, link.data), words: wordsFor(link.data?.code) };
}

function outcomeOf(code, link) {
  if (!link) return null;
  if (link.consentStatus !== 'verified') return 'noConsent';
  if (!code) return null;
  if (link.deviceId) return 'linked';
  if (!link.code) return 'cancelled';
  return link.code.id === code.id ? null : 'replaced';
}

function question(ended, words) {
  return {
    title: t(`deviceSetup.ending.${ended}.title`, words),
    message: t(`deviceSetup.ending.${ended}.message`, words),
    confirmLabel: t(`deviceSetup.ending.${ended}.confirm`),
    danger: true,
  };
}
