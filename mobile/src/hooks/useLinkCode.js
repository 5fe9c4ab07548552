import { LINK_CODE_LIFETIME_MS } from '@family/common/limits';
import { useEffect, useState } from 'react';
import { createLinkCode, fetchLinkedDeviceId } from '../api/children';
import { useFeedback } from '../context/FeedbackContext';
import { t } from '../i18n';
import { useAction } from './useAction';

/** Makes a child's link code at once, and again on `make.run`. It asks before removing a device. */
export function useLinkCode(child) {
  const { confirm } = useFeedback();
  const [code, setCode] = useState(null);

  const make = useAction(
    async () => {
      // Asked of the server, since what this phone has saved may be from before a device was linked.
      const replacedId = await fetchLinkedDeviceId(child.id);
      if (replacedId && !(await confirm(replaceQuestion(child.displayName)))) return;
      setCode(null);
      // Counted on this phone's clock, so that a wrong clock does no harm.
      const expiresAt = Date.now() + LINK_CODE_LIFETIME_MS;
      const { url } = await createLinkCode(child.id);
      setCode({ url, expiresAt, replacedId });
    },
    { inline: true },
  );

  const { run } = make;
  useEffect(() => {
    run();
  }, [run]);

  const isLinked = Boolean(code && child.deviceId && child.deviceId !== code.replacedId);
  return { code, isLinked, make };
}

function replaceQuestion(name) {
  return {
    title: t('deviceSetup.replaceTitle', { name }),
    message: t('deviceSetup.replaceMessage', { name }),
    confirmLabel: t('deviceSetup.replace'),
    danger: true,
  };
}
