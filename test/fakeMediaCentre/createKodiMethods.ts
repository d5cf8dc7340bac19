import { z } from 'zod';

export interface FakeKodiState {
  /** While false, `Player.Open` still answers "OK" but changes nothing, as for a dead URL. */
  canOpenStreams: boolean;
  playingUrl: string | undefined;
}

export type KodiOutcome = { result: unknown } | { error: { code: number; message: string } };

const PLAYER = { playerid: 0, playertype: 'internal', type: 'video' };
const INVALID_PARAMS = { error: { code: -32602, message: 'Invalid params.' } };

const openParamsSchema = z.object({ item: z.object({ file: z.string() }) });
const itemParamsSchema = z.object({ playerid: z.literal(PLAYER.playerid) });

export function createKodiMethods(
  state: FakeKodiState,
): Record<string, (params: unknown) => KodiOutcome> {
  let loadingUrl: string | undefined;

  return {
    'Application.GetProperties': () => ({
      result: {
        name: 'Kodi',
        version: { major: 20, minor: 1, revision: '20230312-nogitfound', tag: 'stable' },
      },
    }),

    'Player.Open': params => {
      const { data } = openParamsSchema.safeParse(params);
      if (!data) {
        return INVALID_PARAMS;
      }
      loadingUrl = state.canOpenStreams ? data.item.file : undefined;
      return { result: 'OK' };
    },

    // Kodi lists no player just after `Player.Open`, so the first poll completes the loading.
    'Player.GetActivePlayers': () => {
      if (loadingUrl) {
        state.playingUrl = loadingUrl;
        loadingUrl = undefined;
        return { result: [] };
      }
      return { result: state.playingUrl ? [PLAYER] : [] };
    },

    'Player.GetItem': params =>
      itemParamsSchema.safeParse(params).success
        ? { result: { item: { file: state.playingUrl ?? '', label: '', type: 'unknown' } } }
        : INVALID_PARAMS,
  };
}
