import path from 'node:path';

export function regionFolder(dataDir) {
  return path.resolve(dataDir, 'region');
}

export function regionFiles(folder) {
  return {
    addresses: path.join(folder, 'addresses.sqlite'),
    roads: path.join(folder, 'roads.json'),
  };
}
