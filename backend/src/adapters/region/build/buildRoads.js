import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify, stripVTControlCharacters } from 'node:util';

const GRAPH_CACHE_BYTES = 128 * 1024 * 1024;
const UNUSED_PATHS = ['tile_extract', 'traffic_extract', 'admin', 'landmarks', 'timezone'];
// Each of the engine's longer stages opens with one of these log lines.
const STAGES = [
  [/Parsing ways/, 'reading roads'],
  [/Parsing nodes/, 'reading junctions'],
  [/Building \d+ tiles/, 'building the road graph'],
  [/\] HierarchyBuilder/, 'linking main roads'],
  [/Validating, finishing/, 'checking the road graph'],
];

/** Builds the road graph beside `configFile`, and writes that file. */
export async function buildRoads(extract, configFile, { signal, onStage }) {
  const folder = path.dirname(configFile);
  const config = await engineConfig();
  const binaries = (await engineCommand('print_bin_path')).trim();
  await writeFile(configFile, JSON.stringify(config));

  signal.throwIfAborted();
  // The builder is run directly, since the engine's launcher reports a killed build as a success.
  const build = spawn(path.join(binaries, 'valhalla_build_tiles'), ['-c', configFile, extract], {
    cwd: folder,
  });
  signal.addEventListener('abort', () => build.kill());
  let lastLine = '';
  for (const input of [build.stdout, build.stderr]) {
    createInterface({ input }).on('line', (line) => {
      lastLine = stripVTControlCharacters(line).trim() || lastLine;
      const stage = STAGES.find(([opening]) => opening.test(lastLine));
      if (stage) onStage(stage[1]);
    });
  }
  const [code, killedBy] = await once(build, 'close');
  if (code !== 0) {
    throw new Error(`The routing engine stopped (${killedBy ?? `exit code ${code}`}): ${lastLine}`);
  }

  // The engine would log every route it is asked for.
  await writeFile(configFile, JSON.stringify({ ...config, logging: { type: '' } }));
}

async function engineConfig() {
  const config = JSON.parse(
    await engineCommand('build_config').catch((error) => {
      throw new Error(`The routing engine's setup failed. It needs python3.\n${error.stderr}`);
    }),
  );
  Object.assign(config.mjolnir, Object.fromEntries(UNUSED_PATHS.map((key) => [key, ''])), {
    // The name is new each time, so that a running server never mixes two builds' graphs.
    tile_dir: `roads-${randomUUID()}`,
    max_cache_size: GRAPH_CACHE_BYTES,
    include_bicycle: false,
    include_pedestrian: false,
  });
  return config;
}

async function engineCommand(name) {
  const launcher = new URL('bin/valhalla-cli.js', import.meta.resolve('@valhallajs/valhallajs'));
  const { stdout } = await promisify(execFile)(process.execPath, [fileURLToPath(launcher), name]);
  return stdout;
}
