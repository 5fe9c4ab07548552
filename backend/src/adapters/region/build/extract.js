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
  let ownFailure;
  try {
    await pipeline(source, new ExtractParser({}, { highWaterMark: 1 }), async (blocks) => {
      for await (const elements of blocks) {
        try {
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
