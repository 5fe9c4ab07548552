import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

// The field numbers here are those of https://wiki.openstreetmap.org/wiki/PBF_Format.

const UNITS_PER_DEGREE = 1e7;
const GROUP_WRITERS = { node: writeNodes, way: writeWays, relation: writeRelations };

/** Writes an .osm.pbf file. Each of `blocks` is a list of elements of one type. */
export function writeExtract(file, blocks) {
  function* bytes() {
    yield framed('OSMHeader', (header) => {
      header.writeStringField(4, 'OsmSchema-V0.6');
      header.writeStringField(4, 'DenseNodes');
    });
    for (const elements of blocks) yield framed('OSMData', (block) => writeBlock(block, elements));
  }
  return pipeline(bytes, createWriteStream(file));
}

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function framed(type, write) {
  const content = message(write);
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function writeBlock(block, elements) {
  const texts = new Map([['', 0]]);
  const textId = (text) => texts.get(text) ?? texts.set(text, texts.size).size - 1;
  const group = message((pbf) => GROUP_WRITERS[elements[0].type](pbf, elements, textId));
  block.writeMessage(1, () => texts.forEach((id, text) => block.writeStringField(1, text)));
  block.writeBytesField(2, group);
}

function differences(numbers) {
  return numbers.map((number, index) => number - (numbers[index - 1] ?? 0));
}

function writeNodes(pbf, nodes, textId) {
  const units = (key) => differences(nodes.map((node) => Math.round(node[key] * UNITS_PER_DEGREE)));
  const tagIds = nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(textId), 0]);
  pbf.writeMessage(2, () => {
    pbf.writePackedSVarint(1, differences(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, units('lat'));
    pbf.writePackedSVarint(9, units('lng'));
    pbf.writePackedVarint(10, tagIds);
  });
}

function writeIdAndTags(pbf, { id, tags = {} }, textId) {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(textId));
  pbf.writePackedVarint(3, Object.values(tags).map(textId));
}

function writeWays(pbf, ways, textId) {
  for (const way of ways) {
    pbf.writeMessage(3, () => {
      writeIdAndTags(pbf, way, textId);
      pbf.writePackedSVarint(8, differences(way.refs));
    });
  }
}

/** Every member is written as a way. */
function writeRelations(pbf, relations, textId) {
  for (const relation of relations) {
    const roles = relation.members.map(({ role }) => textId(role));
    pbf.writeMessage(4, () => {
      writeIdAndTags(pbf, relation, textId);
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, differences(relation.members.map(({ ref }) => ref)));
      pbf.writePackedVarint(10, Array(roles.length).fill(1));
    });
  }
}
