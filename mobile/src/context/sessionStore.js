import {
  loadCredentials,
  onBeforeWipe,
  onCredentialsEnded,
  saveCredentials,
  wasDeviceRemoved,
  wipeDevice,
} from '../api/credentials';
import { createListeners } from '../api/listeners';
import { logFailure } from '../api/logFailure';
import { fetchIdentity } from '../api/session';
import { readStored, writeStored } from '../api/storage';

const IDENTITY_KEY = 'identity';
const NOBODY = { account: null, device: null, member: null, family: null };

/**
 * Who holds this phone. `status` is 'starting', 'unreachable' (signed in, but the server has not
 * yet said as whom), or one of the navigator's five states.
 */
export function createSessionStore() {
  const listeners = createListeners();
  let session = { ...NOBODY, status: 'starting' };
  let asked = 0;
  let answered = 0;

  function publish(next) {
    session = { ...NOBODY, ...next };
    listeners.notify();
  }

  async function refreshSession() {
    const request = ++asked;
    const identity = await fetchIdentity();
    if (request < answered) return;
    answered = request;
    const leftFamily = session.member && session.member.id !== identity.member?.id;
    if (leftFamily) await wipeDevice({ keepCredentials: true });
    if (request < answered) return;
    publish({ ...identity, status: statusOf(identity) });
    await writeStored(IDENTITY_KEY, identity);
  }

  async function identify() {
    try {
      await refreshSession();
    } catch (error) {
      if (await loadCredentials()) publish({ status: 'unreachable', error });
    }
  }

  async function restore() {
    if (!(await loadCredentials())) {
      publish({ status: (await wasDeviceRemoved()) ? 'removed' : 'signedOut' });
      return;
    }
    const identity = await readStored(IDENTITY_KEY);
    if (!identity) return identify();
    publish({ ...identity, status: statusOf(identity) });
    await refreshSession().catch(logFailure('refresh the session'));
  }

  return {
    subscribe: listeners.add,
    read: () => session,
    /** Picks up where the app left off, offline too. Returns the way to stop. */
    open() {
      const stops = [
        onCredentialsEnded((status) => publish({ status, revoked: true })),
        // A reply that is still on its way must not bring back whoever was wiped.
        onBeforeWipe(({ keepCredentials }) => {
          if (!keepCredentials) answered = ++asked;
        }),
      ];
      restore().catch((error) => publish({ status: 'unreachable', error }));
      return () => stops.forEach((stop) => stop());
    },
    actions: {
      refreshSession,
      identify,
      async startSession(credentials) {
        await wipeDevice();
        await saveCredentials(credentials);
        await identify();
      },
      async endSession() {
        await wipeDevice();
        publish({ status: 'signedOut' });
      },
    },
  };
}

function statusOf({ member }) {
  if (!member) return 'noFamily';
  return member.role === 'child' ? 'child' : 'member';
}
