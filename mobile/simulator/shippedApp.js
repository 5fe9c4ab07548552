import { fileURLToPath } from 'node:url';
import vm from 'node:vm';
import { buildSync } from 'esbuild';
import { NATIVE_MODULE_NAMES, nativeRequire } from './nativeModules.js';
import { networkGlobals } from './network.js';

// What the screens use of the engine. Everything beneath it is the code that ships.
const ENTRY = `
  export * from './tracking';
  export { onAlertToasts } from './tracking/alerts';
  export * from './tracking/notifications';
  export { getTrackingStatus, setStandby } from './tracking/tracker';
  export * from './tracking/permissionSteps';
  export { api } from './api/client';
  export * from './api/credentials';
  export * from './api/queue';
  export * from './api/rides';
  export { connectSocket, isSocketConnected, onSocketEvent } from './api/socket';
`;

const scripts = {};

function compile(platform) {
  const { outputFiles } = buildSync({
    stdin: { contents: ENTRY, resolveDir: fileURLToPath(new URL('../src', import.meta.url)) },
    bundle: true,
    write: false,
    format: 'cjs',
    platform: 'browser',
    resolveExtensions: [`.${platform}.js`, '.js'],
    external: NATIVE_MODULE_NAMES,
  });
  return new vm.Script(outputFiles[0].text, { filename: `app.${platform}.js` });
}

/** A program for `Phone`: each start loads the shipped bundle afresh, as `process.app`. */
export function shippedApp(wire) {
  return (phone, process) => {
    const module = { exports: {} };
    const log = (...words) => void phone.logs.push(words.join(' '));
    const context = vm.createContext({
      module,
      require: nativeRequire(phone, process),
      console: { warn: log, error: log },
      setTimeout: process.setTimeout,
      clearTimeout: process.clearTimeout,
      Date: phoneDate(phone),
      atob,
      URL,
      URLSearchParams,
      ...networkGlobals(phone, process, wire),
    });
    vm.runInContext('Math', context).random = phone.random;
    (scripts[phone.platform] ??= compile(phone.platform)).runInContext(context);

    const app = module.exports;
    process.app = app;
    // What the React tree does when it mounts for someone who is in a family.
    process.onScreen = async () => {
      app.onAlertToasts((alerts) => phone.toasts.push(...alerts));
      if (!(await app.loadCredentials())) return;
      app.connectSocket();
      await app.startTracking();
    };
  };
}

function phoneDate(phone) {
  return class extends Date {
    constructor(...values) {
      super(...(values.length > 0 ? values : [phone.now()]));
    }

    static now() {
      return phone.now();
    }
  };
}
