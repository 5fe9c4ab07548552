import { HOUR } from '@family/common/time';
import PhoneEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { pay } from '../../../backend/test/support/cards.js';
import { startBackend } from '../../../backend/test/support/index.js';
import { createTour } from '../../../e2e/support/tour.js';

/** Gives a test file its own real backend, started outside Jest's sandbox and before any import. */
export default class WithBackend extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.backend = await startBackend({ sqlite: true });
    // Compiling the app can block this process for so long that a kept connection times out unseen.
    this.backend.server.http.server.keepAliveTimeout = HOUR;
    this.global.stage = { url: this.backend.url, pay, tour: await createTour(this.backend) };
  }

  async teardown() {
    await this.backend?.close();
    await super.teardown();
  }
}
