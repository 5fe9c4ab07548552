import path from 'node:path';

export function regionFolder(dataDir) {
  return path.resolve(dataDir, 'region');
}

export function regionFiles(folder) {
  return {
    search: path.join(folder, 'search.sqlite'),
    shapes: path.join(folder, 'shapes.sqlite'),
    roads: path.join(folder, 'roads.json'),
    // Release 1.0 wrote this file in place of the first two.
    firstAddresses: path.join(folder, 'addresses.sqlite'),
  };
}
