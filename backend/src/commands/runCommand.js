import { loadSettings } from '../settings.js';

/** Runs an operator's command with the server's own settings. A failure prints only its message. */
export async function runCommand(command) {
  try {
    await command(loadSettings());
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
