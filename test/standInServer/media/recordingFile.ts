import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';

import { sendErrorPage } from '../http/responses';
import { HttpError, type Call } from '../http/route';
import { getRecordingStatus } from '../model/recordingState';
import type { StandInRecording } from '../types';
import { isAtLeast } from '../versions';
import { DEFAULT_CLIP_PATH } from './transportStream';

const CONTENT_TYPES: Record<string, string> = {
  '.mkv': 'video/x-matroska',
  '.mp4': 'video/mp4',
  '.webm': 'video/webm',
};

interface ByteRange {
  first: number;
  last: number;
}

/** Returns undefined for a suffix range, and for one that starts or ends past the file's end. */
function parseRange(header: string, byteCount: number): ByteRange | undefined {
  const match = /^bytes=(\d+)-(\d*)$/.exec(header);
  if (!match) {
    return undefined;
  }
  const first = Number(match[1]);
  const last = match[2] ? Number(match[2]) : byteCount - 1;
  return first <= last && last < byteCount ? { first, last } : undefined;
}

export async function sendRecordingFile(call: Call, recording: StandInRecording): Promise<void> {
  const { context, request, response, version } = call;
  if (!getRecordingStatus(context, recording).hasFile) {
    throw new HttpError(404);
  }
  const clipPath = recording.clipPath ?? DEFAULT_CLIP_PATH;
  const bytes = await readFile(clipPath);
  const rangeHeader = request.get('Range');
  const range = parseRange(rangeHeader ?? 'bytes=0-', bytes.length);
  if (!range) {
    // The real server sends this page in place of status 416.
    sendErrorPage(response, 200);
    return;
  }
  if (rangeHeader) {
    response.status(206).set({
      'Accept-Ranges': 'bytes',
      'Content-Range': `bytes ${range.first}-${range.last}/${bytes.length}`,
    });
  }
  const isReadToEnd = request.method === 'GET' && range.last === bytes.length - 1;
  if (isReadToEnd && isAtLeast(version, '4.2')) {
    recording.playCount = (recording.playCount ?? 0) + 1;
  }
  const defaultType = version === '4.0' ? 'application/octet-stream' : 'video/mp2t';
  response.setHeader('Content-Type', CONTENT_TYPES[extname(clipPath)] ?? defaultType);
  response.setHeader('Content-Length', range.last - range.first + 1);
  response.end(bytes.subarray(range.first, range.last + 1));
}
