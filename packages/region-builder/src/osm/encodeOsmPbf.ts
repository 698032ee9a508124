import { deflateSync } from 'node:zlib';

import type { BoundingBox } from '@downwind/routing';
import { PbfWriter } from 'pbf';

import {
  MEMBER_TYPES,
  type OsmData,
  type OsmHeader,
  type OsmNode,
  type OsmRelation,
  type OsmTags,
  type OsmWay,
} from './osmTypes.js';
import {
  BLOB,
  BLOB_HEADER,
  BLOB_HEADER_LENGTH_BYTES,
  DATA_BLOB_TYPE,
  DEFAULT_GRANULARITY,
  ELEMENT,
  GROUP,
  HEADER_BBOX,
  HEADER_BLOB_TYPE,
  HEADER_BLOCK,
  NANODEGREES_PER_DEGREE,
  NODE,
  PRIMITIVE_BLOCK,
  RELATION,
  STRING_TABLE,
  SUPPORTED_FEATURES,
  WAY,
} from './pbfSchema.js';

type GetStringIndex = (text: string) => number;
type GroupWriter<Element> = (elements: Element[], getStringIndex: GetStringIndex) => Uint8Array;

const ELEMENTS_PER_BLOCK = 8000;

/** Encodes an `.osm.pbf` file, sorted by type and ID. For generated maps and test fixtures. */
export function encodeOsmPbf(data: OsmData): Uint8Array {
  return Buffer.concat([encodeBlob(HEADER_BLOB_TYPE, encodeHeader(data)), encodeOsmBlocks(data)]);
}

/** Encodes data blocks without a header, to append to a file that is too large for one call. */
export function encodeOsmBlocks({ nodes, ways, relations }: OsmData): Uint8Array {
  return Buffer.concat([
    ...encodeBlocks(nodes, encodeDenseNodes),
    ...encodeBlocks(ways, encodeWays),
    ...encodeBlocks(relations, encodeRelations),
  ]);
}

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeBlob(type: string, content: Uint8Array): Uint8Array {
  const blob = encodeMessage((writer) => {
    writer.writeVarintField(BLOB.rawSize, content.length);
    writer.writeBytesField(BLOB.zlibData, deflateSync(content));
  });
  const header = encodeMessage((writer) => {
    writer.writeStringField(BLOB_HEADER.type, type);
    writer.writeVarintField(BLOB_HEADER.dataSize, blob.length);
  });
  const headerLength = Buffer.alloc(BLOB_HEADER_LENGTH_BYTES);
  headerLength.writeUint32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeHeader({ bbox, timestampS }: OsmHeader): Uint8Array {
  return encodeMessage((writer) => {
    if (bbox) writer.writeMessage(HEADER_BLOCK.bbox, writeBoundingBox, bbox);
    for (const feature of SUPPORTED_FEATURES) {
      writer.writeStringField(HEADER_BLOCK.requiredFeature, feature);
    }
    if (timestampS) writer.writeVarintField(HEADER_BLOCK.timestamp, timestampS);
  });
}

function writeBoundingBox(bbox: BoundingBox, writer: PbfWriter): void {
  const [west, south, east, north] = bbox.map((value) =>
    Math.round(value * NANODEGREES_PER_DEGREE),
  );
  writer.writeSVarintField(HEADER_BBOX.west, west);
  writer.writeSVarintField(HEADER_BBOX.east, east);
  writer.writeSVarintField(HEADER_BBOX.north, north);
  writer.writeSVarintField(HEADER_BBOX.south, south);
}

function encodeBlocks<Element extends { id: number }>(
  elements: Element[],
  encodeGroup: GroupWriter<Element>,
): Uint8Array[] {
  const sortedElements = elements.toSorted((first, second) => first.id - second.id);
  const blobs: Uint8Array[] = [];
  for (let start = 0; start < sortedElements.length; start += ELEMENTS_PER_BLOCK) {
    const block = encodeBlock(sortedElements.slice(start, start + ELEMENTS_PER_BLOCK), encodeGroup);
    blobs.push(encodeBlob(DATA_BLOB_TYPE, block));
  }
  return blobs;
}

function encodeBlock<Element>(elements: Element[], encodeGroup: GroupWriter<Element>): Uint8Array {
  // Index 0 is reserved as the delimiter of dense tags.
  const strings = [''];
  const stringIndices = new Map<string, number>();
  const group = encodeGroup(elements, (text) => {
    const index = stringIndices.get(text) ?? strings.push(text) - 1;
    stringIndices.set(text, index);
    return index;
  });
  const stringTable = encodeMessage((writer) => {
    for (const text of strings) writer.writeStringField(STRING_TABLE.string, text);
  });
  return encodeMessage((writer) => {
    writer.writeBytesField(PRIMITIVE_BLOCK.stringTable, stringTable);
    writer.writeBytesField(PRIMITIVE_BLOCK.group, group);
  });
}

function toDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (index === 0 ? 0 : values[index - 1]));
}

function toRawCoordinate(degrees: number): number {
  return Math.round((degrees * NANODEGREES_PER_DEGREE) / DEFAULT_GRANULARITY);
}

function getTagEntries(tags: OsmTags = {}): [string, string][] {
  return Object.entries(tags).filter((entry): entry is [string, string] => entry[1] !== undefined);
}

function encodeDenseNodes(nodes: OsmNode[], getStringIndex: GetStringIndex): Uint8Array {
  const denseNodes = encodeMessage((writer) => {
    writer.writePackedSVarint(ELEMENT.id, toDeltas(nodes.map((node) => node.id)));
    writer.writePackedSVarint(NODE.lat, toDeltas(nodes.map((node) => toRawCoordinate(node.lat))));
    writer.writePackedSVarint(NODE.lon, toDeltas(nodes.map((node) => toRawCoordinate(node.lon))));
    writer.writePackedVarint(
      NODE.denseTags,
      nodes.flatMap((node) => [...getTagEntries(node.tags).flat().map(getStringIndex), 0]),
    );
  });
  return encodeMessage((writer) => writer.writeBytesField(GROUP.denseNodes, denseNodes));
}

function writeIdAndTags(
  writer: PbfWriter,
  element: OsmWay | OsmRelation,
  getStringIndex: GetStringIndex,
): void {
  const entries = getTagEntries(element.tags);
  const keys = entries.map(([key]) => getStringIndex(key));
  const values = entries.map(([, value]) => getStringIndex(value));
  writer.writeVarintField(ELEMENT.id, element.id);
  writer.writePackedVarint(ELEMENT.keys, keys);
  writer.writePackedVarint(ELEMENT.values, values);
}

function encodeWays(ways: OsmWay[], getStringIndex: GetStringIndex): Uint8Array {
  function writeWay(way: OsmWay, writer: PbfWriter): void {
    writeIdAndTags(writer, way, getStringIndex);
    writer.writePackedSVarint(WAY.nodeIds, toDeltas(way.nodeIds));
  }
  return encodeMessage((writer) => {
    for (const way of ways) writer.writeMessage(GROUP.way, writeWay, way);
  });
}

function encodeRelations(relations: OsmRelation[], getStringIndex: GetStringIndex): Uint8Array {
  function writeRelation(relation: OsmRelation, writer: PbfWriter): void {
    writeIdAndTags(writer, relation, getStringIndex);
    const roles = relation.members.map((member) => getStringIndex(member.role));
    const types = relation.members.map((member) => MEMBER_TYPES.indexOf(member.type));
    writer.writePackedVarint(RELATION.roles, roles);
    writer.writePackedSVarint(RELATION.memberIds, toDeltas(relation.members.map(({ id }) => id)));
    writer.writePackedVarint(RELATION.memberTypes, types);
  }
  return encodeMessage((writer) => {
    for (const relation of relations) writer.writeMessage(GROUP.relation, writeRelation, relation);
  });
}
