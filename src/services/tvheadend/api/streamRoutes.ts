import { z } from 'zod';

import type { StreamProfile, StreamTarget } from '@/models/stream';

import type { StreamRoutes } from '../common/createStreamClient';
import { parseRows } from '../common/responses';
import { isAtLeast, type Version } from '../common/version';
import type { HttpSession } from '../http/HttpSession';
import { appendQuery } from '../http/urls';

const STREAM_DIRECTORIES = {
  channel: '/stream/channel',
  recording: '/dvrfile',
  mux: '/stream/mux',
};

/** 4.0 lists it, but it does not work over HTTP. */
const HTSP_PROFILE = 'htsp';

const profileRowSchema = z.object({ key: z.string(), val: z.string() });

export function createStreamRoutes(
  session: HttpSession,
  version: Version,
  ticketLifetimeSeconds: number,
): StreamRoutes {
  // 4.3 moved tickets to their own route during its development, so both are candidates.
  const playlistPrefixes = isAtLeast(version, { major: 4, minor: 3 })
    ? ['/play/ticket', '/play']
    : ['/play', '/play/ticket'];

  return {
    ticketLifetimeSeconds,
    headerlessAuthorization: 'ticket',
    getProfiles: async signal =>
      parseProfiles(await session.read('/api/profile/list', {}, { signal })),
    buildStreamPath: target =>
      appendQuery(buildTargetPath(target), {
        profile: target.kind === 'channel' ? target.profile : undefined,
      }),
    listPlaylistPaths: target => playlistPrefixes.map(prefix => prefix + buildTargetPath(target)),
  };
}

export function parseProfiles(body: string): StreamProfile[] {
  return parseRows(body, profileRowSchema)
    .filter(({ val }) => val !== HTSP_PROFILE)
    .map(({ key, val }) => ({ uuid: key, name: val }));
}

function buildTargetPath({ kind, uuid }: StreamTarget): string {
  return `${STREAM_DIRECTORIES[kind]}/${encodeURIComponent(uuid)}`;
}
