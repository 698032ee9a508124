import { PbfReader, PbfWriter } from 'pbf';

/** Coordinates are in the package's units. */
export interface Polyline {
  name: string;
  xs: number[];
  ys: number[];
}

const CHUNK_BYTES = 8 * 1024 * 1024;
/** A chunk ends with the first record that exceeds `CHUNK_BYTES`, so addresses need more room. */
const ADDRESSES_PER_CHUNK = 2 ** 32;

/** Holds the names and shapes of all edges, lines and places as varints, about 3 bytes a point. */
export class PolylineStore {
  private readonly chunks: PbfReader[] = [];
  private writer = new PbfWriter();

  /** Stores the points from `start` to before `end`, and returns the record's address. */
  addPolyline({ name, xs, ys }: Polyline, start: number, end: number): number {
    if (this.writer.pos >= CHUNK_BYTES) this.closeChunk();
    const writer = this.writer;
    const address = this.chunks.length * ADDRESSES_PER_CHUNK + writer.pos;
    writer.writeString(name);
    writer.writeVarint(end - start);
    for (let point = start; point < end; point++) {
      writer.writeSVarint(point === start ? xs[point] : xs[point] - xs[point - 1]);
      writer.writeSVarint(point === start ? ys[point] : ys[point] - ys[point - 1]);
    }
    return address;
  }

  getPolyline(address: number): Polyline {
    const chunkIndex = Math.floor(address / ADDRESSES_PER_CHUNK);
    if (chunkIndex === this.chunks.length) this.closeChunk();
    const reader = this.chunks[chunkIndex];
    reader.pos = address >>> 0;
    const polyline: Polyline = { name: reader.readString(), xs: [], ys: [] };
    for (let x = 0, y = 0, count = reader.readVarint(); count > 0; count--) {
      polyline.xs.push((x += reader.readSVarint()));
      polyline.ys.push((y += reader.readSVarint()));
    }
    return polyline;
  }

  private closeChunk(): void {
    this.chunks.push(new PbfReader(this.writer.finish().slice()));
    this.writer = new PbfWriter(this.writer.buf);
  }
}
