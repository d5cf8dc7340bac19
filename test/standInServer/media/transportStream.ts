import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Four seconds of an H.264 test pattern with silent AAC audio. */
export const DEFAULT_CLIP_PATH = join(__dirname, 'defaultClip.mpegts');

// The packet layout is that of ISO/IEC 13818-1.
const PACKET_BYTES = 188;
const TICKS_PER_MS = 90;
const TIMESTAMP_MODULUS = 2 ** 33;
const PES_START_CODE = 0x000001;
/** The upper four bits of a PES stream id. */
const STREAM_ID_PREFIXES = { video: 0xe, audio: 0xc };

/** The packets from the start of one frame to the start of the next. */
interface Segment {
  bytes: Buffer;
  offsetMs: number;
}

function getPayloadOffset(packet: Buffer): number {
  const hasAdaptationField = (packet.readUInt8(3) & 0x20) !== 0;
  return hasAdaptationField ? 5 + packet.readUInt8(4) : 4;
}

/** Returns the offsets of the PTS and the DTS, as far as the packet has them. */
function findTimestampOffsets(packet: Buffer): number[] {
  const offset = getPayloadOffset(packet);
  const isPayloadStart = (packet.readUInt8(1) & 0x40) !== 0 && offset + 14 <= PACKET_BYTES;
  if (!isPayloadStart || packet.readUIntBE(offset, 3) !== PES_START_CODE) {
    return [];
  }
  const flags = packet.readUInt8(offset + 7);
  return [...(flags & 0x80 ? [offset + 9] : []), ...(flags & 0x40 ? [offset + 14] : [])];
}

function readTimestamp(packet: Buffer, offset: number): number {
  return (
    ((packet.readUInt8(offset) >> 1) & 0x07) * 2 ** 30 +
    (packet.readUInt16BE(offset + 1) >> 1) * 2 ** 15 +
    (packet.readUInt16BE(offset + 3) >> 1)
  );
}

function shiftTimestamp(packet: Buffer, offset: number, shiftTicks: number): void {
  const ticks = (readTimestamp(packet, offset) + shiftTicks) % TIMESTAMP_MODULUS;
  packet.writeUInt8((packet.readUInt8(offset) & 0xf1) | (Math.floor(ticks / 2 ** 30) << 1), offset);
  packet.writeUInt16BE(((Math.floor(ticks / 2 ** 15) % 2 ** 15) << 1) | 1, offset + 1);
  packet.writeUInt16BE(((ticks % 2 ** 15) << 1) | 1, offset + 3);
}

function shiftClockReference(packet: Buffer, shiftTicks: number): void {
  const hasClockReference = getPayloadOffset(packet) > 5 && (packet.readUInt8(5) & 0x10) !== 0;
  if (hasClockReference) {
    // The 33-bit base fills the top of a 40-bit field.
    const field = packet.readUIntBE(6, 5) + shiftTicks * 2 ** 7;
    packet.writeUIntBE(field % 2 ** 40, 6, 5);
  }
}

function splitPackets(bytes: Buffer): Buffer[] {
  return Array.from({ length: Math.floor(bytes.length / PACKET_BYTES) }, (_, index) =>
    bytes.subarray(index * PACKET_BYTES, (index + 1) * PACKET_BYTES),
  );
}

function findFrames(
  bytes: Buffer,
  streamIdPrefix: number,
): { byteOffset: number; ticks: number }[] {
  return splitPackets(bytes).flatMap((packet, index) => {
    const decodeTimeOffset = findTimestampOffsets(packet).at(-1);
    const isFrame =
      decodeTimeOffset !== undefined &&
      packet.readUInt8(getPayloadOffset(packet) + 3) >> 4 === streamIdPrefix;
    return isFrame
      ? [{ byteOffset: index * PACKET_BYTES, ticks: readTimestamp(packet, decodeTimeOffset) }]
      : [];
  });
}

/** Repeats an MPEG-TS clip without end, with continuous timestamps and continuity counters. */
export class ClipLoop {
  readonly bytesPerSecond: number;
  private readonly segments: Segment[];
  private readonly durationTicks: number;
  private readonly countersByPid = new Map<number, number>();
  private segmentCount = 0;

  constructor(clipPath: string) {
    const bytes = readFileSync(clipPath);
    const videoFrames = findFrames(bytes, STREAM_ID_PREFIXES.video);
    const frames =
      videoFrames.length > 0 ? videoFrames : findFrames(bytes, STREAM_ID_PREFIXES.audio);
    const [firstFrame, secondFrame] = frames;
    if (!firstFrame || !secondFrame) {
      throw new Error(`clipPath ${clipPath} is not an MPEG-TS file with video or audio frames`);
    }
    const lastFrameTicks = frames.at(-1)?.ticks ?? 0;
    const frameTicks = secondFrame.ticks - firstFrame.ticks;
    this.durationTicks = lastFrameTicks - firstFrame.ticks + frameTicks;
    this.bytesPerSecond = Math.round((bytes.length * TICKS_PER_MS * 1000) / this.durationTicks);
    this.segments = frames.map((frame, index) => ({
      bytes: bytes.subarray(index === 0 ? 0 : frame.byteOffset, frames[index + 1]?.byteOffset),
      offsetMs: (frame.ticks - firstFrame.ticks) / TICKS_PER_MS,
    }));
  }

  /** Returns the bytes not yet read that play before `positionMs`. */
  readUntil(positionMs: number): Buffer {
    const chunks: Buffer[] = [];
    for (;;) {
      const shiftTicks = Math.floor(this.segmentCount / this.segments.length) * this.durationTicks;
      const segment = this.segments[this.segmentCount % this.segments.length];
      if (!segment || segment.offsetMs + shiftTicks / TICKS_PER_MS > positionMs) {
        return Buffer.concat(chunks);
      }
      const chunk = Buffer.from(segment.bytes);
      splitPackets(chunk).forEach(packet => this.rewritePacket(packet, shiftTicks));
      chunks.push(chunk);
      this.segmentCount += 1;
    }
  }

  private rewritePacket(packet: Buffer, shiftTicks: number): void {
    const pid = packet.readUInt16BE(1) & 0x1fff;
    const hasPayload = (packet.readUInt8(3) & 0x10) !== 0;
    const counter = ((this.countersByPid.get(pid) ?? -1) + Number(hasPayload)) & 0x0f;
    this.countersByPid.set(pid, counter);
    packet.writeUInt8((packet.readUInt8(3) & 0xf0) | counter, 3);
    shiftClockReference(packet, shiftTicks);
    findTimestampOffsets(packet).forEach(offset => shiftTimestamp(packet, offset, shiftTicks));
  }
}
