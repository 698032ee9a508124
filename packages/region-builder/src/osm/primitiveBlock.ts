import { MessageReader } from './messageReader.js';
import { MEMBER_TYPES, type OsmTags, type OsmVisitor } from './osmTypes.js';
import {
  DEFAULT_GRANULARITY,
  ELEMENT,
  GROUP,
  NANODEGREES_PER_DEGREE,
  NODE,
  PRIMITIVE_BLOCK,
  RELATION,
  STRING_TABLE,
  WAY,
} from './pbfSchema.js';

/** A block's strings, decoded on first use: most belong to elements that the builder skips. */
class StringTable {
  private readonly positions: number[] = [];
  private readonly strings: (string | undefined)[];
  private readonly reader: MessageReader;

  constructor(bytes: Uint8Array) {
    this.reader = new MessageReader(bytes);
    for (let field; (field = this.reader.nextField());) {
      if (field !== STRING_TABLE.string) continue;
      this.positions.push(this.reader.pos);
      this.reader.pos = this.reader.readEndPosition();
    }
    this.strings = new Array<string | undefined>(this.positions.length);
  }

  getString(index: number): string {
    return (this.strings[index] ??= this.decodeString(index));
  }

  hasAnyKey(keyIndices: number[], keys: readonly string[] | undefined): boolean {
    return !keys || keyIndices.some((index) => keys.includes(this.getString(index)));
  }

  getTags(keyIndices: number[], valueIndices: number[]): OsmTags {
    const tags: OsmTags = {};
    for (let index = 0; index < keyIndices.length; index++) {
      tags[this.getString(keyIndices[index])] = this.getString(valueIndices[index]);
    }
    return tags;
  }

  private decodeString(index: number): string {
    if (!(index in this.positions)) throw new Error(`string index ${index} is out of range`);
    this.reader.pos = this.positions[index];
    return this.reader.readString();
  }
}

interface Block {
  strings: StringTable;
  granularity: number;
  latOffset: number;
  lonOffset: number;
  visitor: OsmVisitor;
}

const EMPTY_BYTES: Uint8Array = new Uint8Array(0);

export function visitPrimitiveBlock(bytes: Uint8Array, visitor: OsmVisitor): void {
  const reader = new MessageReader(bytes);
  const groups: Uint8Array[] = [];
  const block: Block = {
    strings: new StringTable(EMPTY_BYTES),
    granularity: DEFAULT_GRANULARITY,
    latOffset: 0,
    lonOffset: 0,
    visitor,
  };
  for (let field; (field = reader.nextField());) {
    if (field === PRIMITIVE_BLOCK.stringTable) block.strings = new StringTable(reader.readField());
    else if (field === PRIMITIVE_BLOCK.group) groups.push(reader.readField());
    else if (field === PRIMITIVE_BLOCK.granularity) block.granularity = reader.readVarint();
    else if (field === PRIMITIVE_BLOCK.latOffset) block.latOffset = reader.readVarint(true);
    else if (field === PRIMITIVE_BLOCK.lonOffset) block.lonOffset = reader.readVarint(true);
  }
  for (const group of groups) visitGroup(new MessageReader(group), block);
}

function visitGroup(reader: MessageReader, block: Block): void {
  const { onNode, onWay, onRelation } = block.visitor;
  for (let field; (field = reader.nextField());) {
    if (field === GROUP.node && onNode) visitNode(reader, block);
    else if (field === GROUP.denseNodes && onNode) visitDenseNodes(reader, block);
    else if (field === GROUP.way && onWay) visitWay(reader, block);
    else if (field === GROUP.relation && onRelation) visitRelation(reader, block);
  }
}

function emitNode(block: Block, id: number, rawLat: number, rawLon: number, tags?: OsmTags): void {
  const lat = (block.latOffset + block.granularity * rawLat) / NANODEGREES_PER_DEGREE;
  const lon = (block.lonOffset + block.granularity * rawLon) / NANODEGREES_PER_DEGREE;
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new Error(`node ${id} has invalid coordinates: lat ${lat}, lon ${lon}`);
  }
  block.visitor.onNode?.(id, lat, lon, tags);
}

function getNodeTags(block: Block, keys: number[], values: number[]): OsmTags | undefined {
  const isSelected = keys.length > 0 && block.strings.hasAnyKey(keys, block.visitor.nodeKeys);
  return isSelected ? block.strings.getTags(keys, values) : undefined;
}

function visitNode(reader: MessageReader, block: Block): void {
  let [id, rawLat, rawLon] = [0, 0, 0];
  let keys: number[] = [];
  let values: number[] = [];
  for (let field, end = reader.readEndPosition(); (field = reader.nextField(end));) {
    if (field === ELEMENT.id) id = reader.readSVarint();
    else if (field === ELEMENT.keys) keys = reader.readVarints();
    else if (field === ELEMENT.values) values = reader.readVarints();
    else if (field === NODE.lat) rawLat = reader.readSVarint();
    else if (field === NODE.lon) rawLon = reader.readSVarint();
  }
  emitNode(block, id, rawLat, rawLon, getNodeTags(block, keys, values));
}

/** Reads the parallel columns in lockstep, so that a node without tags allocates nothing. */
function visitDenseNodes(reader: MessageReader, block: Block): void {
  const columns = new Map<number, Uint8Array>();
  const fields: number[] = [ELEMENT.id, NODE.lat, NODE.lon, NODE.denseTags];
  for (let field, end = reader.readEndPosition(); (field = reader.nextField(end));) {
    if (fields.includes(field)) columns.set(field, reader.readField());
  }
  const [ids, lats, lons, tags] = fields.map(
    (field) => new MessageReader(columns.get(field) ?? EMPTY_BYTES),
  );
  let [id, rawLat, rawLon] = [0, 0, 0];
  while (ids.pos < ids.length) {
    if (lats.pos >= lats.length || lons.pos >= lons.length) {
      throw new Error('dense nodes have more IDs than coordinates');
    }
    id += ids.readSVarint();
    rawLat += lats.readSVarint();
    rawLon += lons.readSVarint();
    emitNode(block, id, rawLat, rawLon, readDenseTags(tags, block));
  }
}

/** The column holds key and value indices in turn; a 0 ends each node's list. */
function readDenseTags(column: MessageReader, block: Block): OsmTags | undefined {
  let key = column.pos < column.length ? column.readVarint() : 0;
  if (key === 0) return undefined;
  const keys: number[] = [];
  const values: number[] = [];
  for (; key !== 0 && column.pos < column.length; key = column.readVarint()) {
    keys.push(key);
    values.push(column.readVarint());
  }
  return getNodeTags(block, keys, values);
}

function visitWay(reader: MessageReader, { strings, visitor }: Block): void {
  const end = reader.readEndPosition();
  let id = 0;
  let keys: number[] = [];
  let values: number[] = [];
  let nodeIds: number[] = [];
  for (let field; (field = reader.nextField(end));) {
    if (field === ELEMENT.id) id = reader.readVarint(true);
    else if (field === ELEMENT.values) values = reader.readVarints();
    else if (field === WAY.nodeIds) nodeIds = reader.readDeltas();
    else if (field === ELEMENT.keys) {
      keys = reader.readVarints();
      if (!strings.hasAnyKey(keys, visitor.wayKeys)) reader.pos = end;
    }
  }
  if (strings.hasAnyKey(keys, visitor.wayKeys)) {
    visitor.onWay?.({ id, nodeIds, tags: strings.getTags(keys, values) });
  }
}

function visitRelation(reader: MessageReader, { strings, visitor }: Block): void {
  let id = 0;
  let [keys, values, roles, memberIds, memberTypes]: number[][] = [[], [], [], [], []];
  for (let field, end = reader.readEndPosition(); (field = reader.nextField(end));) {
    if (field === ELEMENT.id) id = reader.readVarint(true);
    else if (field === ELEMENT.keys) keys = reader.readVarints();
    else if (field === ELEMENT.values) values = reader.readVarints();
    else if (field === RELATION.roles) roles = reader.readVarints();
    else if (field === RELATION.memberIds) memberIds = reader.readDeltas();
    else if (field === RELATION.memberTypes) memberTypes = reader.readVarints();
  }
  const members = memberIds.map((memberId, index) => ({
    type: MEMBER_TYPES[memberTypes[index]],
    id: memberId,
    role: strings.getString(roles[index]),
  }));
  visitor.onRelation?.({ id, members, tags: strings.getTags(keys, values) });
}
