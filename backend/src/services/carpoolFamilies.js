import { notFound } from '../errors.js';

/** Admits the caller's family, inside the transaction that uses up the invite. Returns the carpool. */
export async function joinCarpool() {
  throw notFound();
}

/** Called inside the transaction that is about to erase these member rows, and maybe their family. */
export async function withdrawFromCarpools() {}
