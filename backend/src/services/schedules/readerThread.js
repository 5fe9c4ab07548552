import { FileProblem } from './problems.js';
import { readSchedule } from './readSchedule.js';

export default async function read({ bytes, options }) {
  try {
    return { schedule: await readSchedule(bytes, options) };
  } catch (error) {
    if (!(error instanceof FileProblem)) throw error;
    // A thrown error would lose its class and code on the way out of the thread.
    return { problem: { message: error.message, code: error.code } };
  }
}
