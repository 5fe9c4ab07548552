import { register } from 'node:module';
import { isMainThread } from 'node:worker_threads';

// `node --import` this file to run as on a machine where the optional engine did not install.
if (isMainThread) register(import.meta.url);

export function resolve(specifier, context, next) {
  if (specifier.startsWith('@valhallajs/')) throw new Error(`Cannot find package '${specifier}'`);
  return next(specifier, context);
}
