import type { BoundingBox } from '@downwind/routing';

export type OsmTags = Record<string, string | undefined>;

/** In the order of the PBF format's `MemberType` enumeration. */
export const MEMBER_TYPES = ['node', 'way', 'relation'] as const;

export interface OsmNode {
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface OsmWay {
  id: number;
  nodeIds: number[];
  tags: OsmTags;
}

export interface OsmMember {
  type: (typeof MEMBER_TYPES)[number];
  id: number;
  role: string;
}

export interface OsmRelation {
  id: number;
  members: OsmMember[];
  tags: OsmTags;
}

export interface OsmHeader {
  bbox?: BoundingBox;
  /** The extract's replication timestamp, in seconds since the Unix epoch. */
  timestampS?: number;
}

export interface OsmData extends OsmHeader {
  nodes: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
}

/** Elements whose type has no callback are skipped without decoding. */
export interface OsmVisitor {
  /** `tags` is undefined for a node without tags, or without any of `nodeKeys`. */
  onNode?(id: number, lat: number, lon: number, tags: OsmTags | undefined): void;
  onWay?(way: OsmWay): void;
  onRelation?(relation: OsmRelation): void;
  /** Called after each block with the fraction of the file that has been read. */
  onProgress?(fraction: number): void;
  /** If set, tags are decoded only for nodes that have one of these keys. */
  nodeKeys?: readonly string[];
  /** If set, only ways that have one of these keys are visited. */
  wayKeys?: readonly string[];
}
