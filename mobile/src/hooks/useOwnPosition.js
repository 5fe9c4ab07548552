import { MINUTE } from '@family/common/time';
import { logFailure } from '../api/logFailure';
import { useFamily } from '../context/FamilyContext';
import { t } from '../i18n';
import { readAccess, readFix } from '../tracking/os/adapter';
import { useAction } from './useAction';
import { usePermissionSteps } from './usePermissionSteps';

const PIN_STAYS_TRUE_MS = 5 * MINUTE;

const isYetToAsk = async () => (await readAccess()).permission === 'undetermined';

/** An action that gives `onFound` where the user is now: their fresh pin, or else a new reading. */
export function useOwnPosition(onFound) {
  const pin = useFamily().me?.location;
  const permissionSteps = usePermissionSteps();

  return useAction(async () => {
    if (pin && Date.now() - Date.parse(pin.recordedAt) < PIN_STAYS_TRUE_MS) return onFound(pin);
    if (await isYetToAsk()) await permissionSteps.run();
    // They answered "Not now".
    if (await isYetToAsk()) return;
    const fix = await readFix({ precise: true }).catch(logFailure('read the position'));
    if (!fix) throw new Error(t('placeForm.noPosition'));
    onFound(fix);
  });
}
