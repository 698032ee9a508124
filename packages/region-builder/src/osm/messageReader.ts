import { PbfReader } from 'pbf';

const textDecoder = new TextDecoder();

/** A protobuf reader that rejects a field that runs past the end of its message. */
export class MessageReader extends PbfReader {
  override nextField(end = this.length): number {
    const field = super.nextField(end);
    if (this.pos > end) throw new Error(`field ends at byte ${this.pos}, after its message`);
    return field;
  }

  /** Reads a length prefix and returns the position at which the field ends. */
  readEndPosition(): number {
    const endPosition = this.readVarint() + this.pos;
    if (!(endPosition >= this.pos && endPosition <= this.length)) {
      throw new Error(`field ends at byte ${endPosition} of a ${this.length}-byte message`);
    }
    return endPosition;
  }

  /** Skips a length-delimited field and returns a view of its content. */
  readField(): Uint8Array {
    const endPosition = this.readEndPosition();
    const bytes = this.buf.subarray(this.pos, endPosition);
    this.pos = endPosition;
    return bytes;
  }

  readText(): string {
    return textDecoder.decode(this.readField());
  }

  readVarints(): number[] {
    const values: number[] = [];
    for (const end = this.readEndPosition(); this.pos < end;) values.push(this.readVarint());
    return values;
  }

  readDeltas(): number[] {
    const values: number[] = [];
    let value = 0;
    for (const end = this.readEndPosition(); this.pos < end;) {
      value += this.readSVarint();
      values.push(value);
    }
    return values;
  }
}
