import type { RoadClass, WayType } from '@downwind/routing/format';

import { BuildError } from '../buildError.js';
import type { OsmTags } from '../osm/osmTypes.js';
import { getWayType, WAY_TYPE_KEYS } from '../roadModel/wayTypes.js';

type IndexPair = [forward: number, backward: number];

const MAX_WAY_TYPE_COUNT = 2 ** 16;

/** Numbers the distinct way types. Few ways have a new set of tags, so most cost one lookup. */
export class WayTypeTable {
  private readonly indicesByTags = new Map<string, IndexPair>();
  private readonly indicesByType = new Map<string, number>();

  /** New types are appended to `wayTypes`. */
  constructor(private readonly wayTypes: WayType[]) {}

  getIndices(tags: OsmTags, roadClass: RoadClass, lengthM: number): IndexPair {
    const keys = Object.keys(tags).filter((key) => WAY_TYPE_KEYS.has(key));
    // A ferry's speed depends on its length.
    let cacheKey = roadClass === 'ferry' ? String(lengthM) : '';
    for (const key of keys) cacheKey += `\0${key}\0${tags[key]}`;
    let indices = this.indicesByTags.get(cacheKey);
    if (!indices) {
      const typeTags = Object.fromEntries(keys.map((key) => [key, tags[key]]));
      indices = [
        this.getIndex(getWayType(typeTags, roadClass, 'forward', lengthM)),
        this.getIndex(getWayType(typeTags, roadClass, 'backward', lengthM)),
      ];
      this.indicesByTags.set(cacheKey, indices);
    }
    return indices;
  }

  private getIndex(wayType: WayType): number {
    const key = JSON.stringify(wayType);
    const index = this.indicesByType.get(key) ?? this.wayTypes.push(wayType) - 1;
    if (index >= MAX_WAY_TYPE_COUNT) {
      throw new BuildError(`The extract has more than ${MAX_WAY_TYPE_COUNT} way types`);
    }
    this.indicesByType.set(key, index);
    return index;
  }
}
