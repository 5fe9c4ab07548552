import { onConnectivityChange } from '../api/connectivity';
import {
  loadCredentials,
  onCredentialsEnded,
  saveCredentials,
  wasDeviceRemoved,
  wipeDevice,
} from '../api/credentials';
import { noteSignOut, sendSignOuts } from '../api/lateSignOuts';
import { createListeners } from '../api/listeners';
import { createLoader } from '../api/loader';
import { logFailure } from '../api/logFailure';
import { fetchIdentity } from '../api/session';
import { readLaunchUrl } from '../utils/launchUrl';
import { readLink } from '../utils/links';
import { holdInvite } from './heldInvite';

const NOBODY = { account: null, device: null, member: null, family: null };

/**
 * Who holds this phone. `status` is 'starting', 'unreachable' (signed in, but the server has not
 * yet said as whom), or one of the navigator's five states. `isSaved` is true until the server has
 * confirmed what the phone remembered.
 */
export function createSessionStore() {
  const listeners = createListeners();
  let session = { ...NOBODY, status: 'starting' };
  let launchLink = null;

  function publish(next) {
    // When the server overrules what the phone remembered, the screens are reset. The invite or
    // setup link that launched the app then has to be followed again.
    session = { ...NOBODY, ...next, launchLink: session.isSaved ? launchLink : null };
    listeners.notify();
  }

  const loader = createLoader({
    fetch: fetchIdentity,
    savedCopy: { key: 'identity' },
    async onLoaded(identity, { isSaved, isLate }) {
      const leftFamily = session.member && session.member.id !== identity.member?.id;
      if (leftFamily) await wipeDevice({ keepCredentials: true });
      if (isLate()) return;
      publish({ ...identity, status: statusOf(identity), isSaved });
      // The loader saves nothing across a wipe, and this is the one thing that outlives it.
      if (leftFamily) await loader.save(identity);
      if (!isSaved) finishSignOuts();
    },
  });
  const refreshSession = loader.load;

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
    if (await loader.restore()) await refreshSession().catch(logFailure('refresh the session'));
    else await identify();
  }

  async function forgetSignIn() {
    if (session.device?.signOutKey) await noteSignOut(session.device.signOutKey);
    await wipeDevice();
  }

  return {
    subscribe: listeners.add,
    read: () => session,
    /** Picks up where the app left off, offline too. Returns the way to stop. */
    open() {
      // Android can close the screens and keep the process, with an invite from last time in it.
      holdInvite(null);
      const stops = [
        onCredentialsEnded((status) => publish({ status, revoked: true })),
        onConnectivityChange((isOnline) => isOnline && finishSignOuts()),
      ];
      readLaunchUrl()
        .then((url) => (launchLink = readLink(url ?? '')))
        .catch(logFailure('read the launch link'));
      restore().catch((error) => publish({ status: 'unreachable', error }));
      return () => stops.forEach((stop) => stop());
    },
    actions: {
      refreshSession,
      identify,
      async startSession(credentials) {
        await forgetSignIn();
        await saveCredentials(credentials);
        // An earlier sign-in on this phone has to give up sharing before this one's first point.
        await finishSignOuts();
        await identify();
      },
      async endSession() {
        await forgetSignIn();
        publish({ status: 'signedOut' });
        finishSignOuts();
      },
    },
  };
}

function finishSignOuts() {
  return sendSignOuts().catch(logFailure('finish signing out'));
}

function statusOf({ member }) {
  if (!member) return 'noFamily';
  return member.role === 'child' ? 'child' : 'member';
}
