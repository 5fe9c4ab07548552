import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';

/** The parser throws from inside its stream, which would end the process. */
class ExtractParser extends OSMTransform {
  _transform(chunk, encoding, next) {
    try {
      super._transform(chunk, encoding, next);
    } catch (error) {
      next(error);
    }
  }
}

/** Rejects, with a sentence for the operator, unless `file` starts as an extract does. */
export async function checkExtract(file) {
  const details = await stat(file).catch((error) => {
    throw error.code === 'ENOENT' ? new Error(`There is no file at ${file}.`) : error;
  });
  if (!details.isFile() || !(await firstBytes(file)).includes('OSMHeader')) {
    throw new Error(`${file} is not an OpenStreetMap extract in the .osm.pbf format.`);
  }
}

async function firstBytes(file) {
  const handle = await open(file);
  try {
    return (await handle.read(Buffer.alloc(32))).buffer;
  } finally {
    await handle.close();
  }
}

/** Calls `onBlock(elements, fractionRead)` for each block of a few thousand elements. */
export async function readExtract(file, onBlock) {
  const { size } = await stat(file);
  const source = createReadStream(file);
  const checkOrder = createOrderCheck(file);
  let ownFailure;
  try {
    await pipeline(source, new ExtractParser({}, { highWaterMark: 1 }), async (blocks) => {
      for await (const block of blocks) {
        // The file's header comes as a block too, and has no type.
        const elements = block.filter(({ type }) => type);
        try {
          elements.forEach(checkOrder);
          onBlock(elements, source.bytesRead / size);
        } catch (error) {
          ownFailure = error;
          throw error;
        }
      }
    });
  } catch (cause) {
    // A full disk, say, is not the file's fault.
    throw ownFailure ?? new Error(`${file} is damaged or cut short. Download it again.`, { cause });
  }
}

/** The routing engine needs each type in the order of its ids, and this reader needs nodes first. */
function createOrderCheck(file) {
  const lastIds = { node: -Infinity, way: -Infinity, relation: -Infinity };
  return ({ type, id }) => {
    const earlier = type === 'node' && lastIds.way > -Infinity ? 'way' : type;
    if (earlier !== type || id <= lastIds[type]) {
      throw new Error(
        `${file} is not sorted: ${type} ${id} comes after ${earlier} ${lastIds[earlier]}. ` +
          'Sort it first, for example with: osmium sort FILE -o sorted.osm.pbf',
      );
    }
    lastIds[type] = id;
  };
}
