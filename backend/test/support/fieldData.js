import { resolve } from 'node:path';

const folder = process.env.FIELD_DATA_DIR;

/** Test options that skip, saying why, when the traces and the map extract are not at hand. */
export const needsFieldData = { skip: !folder && 'FIELD_DATA_DIR is not set' };

export const fieldFile = (name) => resolve(folder, name);
