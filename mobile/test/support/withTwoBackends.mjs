import { createGuardian, PASSWORD, startBackend } from '../../../backend/test/support/index.js';
import PhoneEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

/** Starts the server that the app is built for, and another with a family and an open invite. */
export default class WithTwoBackends extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.backends = await Promise.all(
      [1, 2].map(() => startBackend({ sqlite: true, jobs: false })),
    );
    const [builtIn, other] = this.backends;
    const omar = await createGuardian(other, 'Omar', { familyName: 'Next door' });
    const { invite } = await omar.post('/invites', { role: 'guardian' });
    const calls = [];
    other.server.http.server.on('request', ({ url }) => calls.push(url));
    this.global.stage = {
      url: builtIn.url,
      dana: await createGuardian(builtIn),
      other: {
        url: other.url,
        invite,
        calls,
        email: omar.email,
        password: PASSWORD,
        countSockets: () => other.server.io.sockets.sockets.size,
      },
    };
  }

  async teardown() {
    await Promise.all(this.backends?.map((backend) => backend.close()) ?? []);
    await super.teardown();
  }
}
