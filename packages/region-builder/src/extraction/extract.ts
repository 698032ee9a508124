import type { WayType } from '@downwind/routing/format';

import { NumberList } from '../numberList.js';
import type { Junctions } from './nodeTable.js';
import { type Polyline, PolylineStore } from './polylineStore.js';

/**
 * An edge is the part of a road between two junctions. The per-direction lists are indexed by
 * directed edge: `2 * edge` along the way, and `2 * edge + 1` against it.
 */
interface Edges {
  addresses: NumberList<Float64Array>;
  lengthsM: NumberList<Int32Array>;
  tailNodes: NumberList<Int32Array>;
  wayTypes: NumberList<Uint16Array>;
  bearings: NumberList<Uint8Array>;
}

/** Lines or places, with the position of the first point for sorting. */
export class Features {
  readonly addresses = new NumberList(Float64Array);
  readonly types = new NumberList(Uint8Array);
  readonly xs = new NumberList(Int32Array);
  readonly ys = new NumberList(Int32Array);

  constructor(private readonly polylines: PolylineStore) {}

  addFeature(type: number, polyline: Polyline, start: number, end: number): void {
    this.addresses.push(this.polylines.addPolyline(polyline, start, end));
    this.types.push(type);
    this.xs.push(polyline.xs[start]);
    this.ys.push(polyline.ys[start]);
  }
}

/** What the builder keeps of an OSM file, in the file's order. */
export interface Extract {
  polylines: PolylineStore;
  wayTypes: WayType[];
  junctions: Junctions;
  edges: Edges;
  lines: Features;
  places: Features;
}

export function createExtract(): Extract {
  const polylines = new PolylineStore();
  return {
    polylines,
    wayTypes: [],
    junctions: {
      xs: new NumberList(Int32Array),
      ys: new NumberList(Int32Array),
      nodeTypes: new NumberList(Uint8Array),
    },
    edges: {
      addresses: new NumberList(Float64Array),
      lengthsM: new NumberList(Int32Array),
      tailNodes: new NumberList(Int32Array),
      wayTypes: new NumberList(Uint16Array),
      bearings: new NumberList(Uint8Array),
    },
    lines: new Features(polylines),
    places: new Features(polylines),
  };
}
