import { randomBytes } from 'node:crypto';
import { emailField } from '@family/common/accountInputs';
import { createLog } from '../log.js';
import { findAccountByEmail } from '../models/accounts.js';
import { openDatabase } from '../models/database.js';
import { setPassword } from '../services/accounts/accounts.js';
import { loadSettings } from '../settings.js';

// This process has no sockets. The server sends a revoked device nothing, and closes its socket
// within a minute.
const NO_SOCKETS = { remove() {}, toDevices() {} };

let db;
try {
  const { data: email } = emailField.safeParse(process.argv[2]);
  if (!email) throw new Error('Usage: npm run reset-password -- name@example.com');
  const log = createLog('error');
  db = await openDatabase(loadSettings(), log);
  const account = await findAccountByEmail(db, email);
  if (!account) throw new Error('No account has that email.');

  // Made here, so that no password ends up in a shell's history.
  const password = randomBytes(9).toString('base64url');
  await setPassword({ db, log, sockets: NO_SOCKETS }, account.id, password);
  console.log(
    `The new password is ${password}\nEvery device is signed out. Ask them to change it in Settings.`,
  );
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await db?.destroy();
}
