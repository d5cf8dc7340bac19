import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { MediaCentreLogin } from '@/models/mediaCentre';
import { waitForTimeout } from '@/utils/promises';

import { callKodiMethod } from './callKodiMethod';
import type { MediaCentreClient } from './MediaCentreClient';
import { MediaCentreError } from './MediaCentreError';

const DEFAULT_TIMING = {
  requestTimeoutMs: 10_000,
  /** Kodi probes the URL before it answers `Player.Open`, for 30 s when the source is silent. */
  openTimeoutMs: 35_000,
  /** A live channel takes up to 8 s to appear among the active players. */
  confirmationTimeoutMs: 15_000,
  pollIntervalMs: 500,
};

const propertiesSchema = z.object({
  name: z.string(),
  version: z.object({ major: z.number(), minor: z.number() }),
});
const activePlayersSchema = z.array(z.object({ playerid: z.number() }));
const playerItemSchema = z.object({ item: z.object({ file: z.string().optional() }) });

export function createKodiClient(http: AxiosInstance, timing = DEFAULT_TIMING): MediaCentreClient {
  async function getPlayerUrl(
    login: MediaCentreLogin,
    playerId: number,
  ): Promise<string | undefined> {
    const { item } = await callKodiMethod(http, login, {
      method: 'Player.GetItem',
      params: { playerid: playerId, properties: ['file'] },
      resultSchema: playerItemSchema,
      timeoutMs: timing.requestTimeoutMs,
    });
    return item.file;
  }

  /** Compares the URL, because an active player can still be playing the previous item. */
  async function isPlayingUrl(login: MediaCentreLogin, url: string): Promise<boolean> {
    const players = await callKodiMethod(http, login, {
      method: 'Player.GetActivePlayers',
      resultSchema: activePlayersSchema,
      timeoutMs: timing.requestTimeoutMs,
    });
    const urls = await Promise.all(players.map(({ playerid }) => getPlayerUrl(login, playerid)));
    return urls.includes(url);
  }

  return {
    async getInfo(login) {
      const { name, version } = await callKodiMethod(http, login, {
        method: 'Application.GetProperties',
        params: { properties: ['name', 'version'] },
        resultSchema: propertiesSchema,
        timeoutMs: timing.requestTimeoutMs,
      });
      return { productName: name, version: `${version.major}.${version.minor}` };
    },

    async playStream(login, url) {
      // The result is "OK" even for a URL that Kodi cannot open.
      await callKodiMethod(http, login, {
        method: 'Player.Open',
        params: { item: { file: url } },
        resultSchema: z.literal('OK'),
        timeoutMs: timing.openTimeoutMs,
      });

      const deadlineMs = Date.now() + timing.confirmationTimeoutMs;
      while (!(await isPlayingUrl(login, url))) {
        if (Date.now() >= deadlineMs) {
          throw new MediaCentreError(
            'notPlaying',
            `No active player for the stream after ${timing.confirmationTimeoutMs} ms`,
          );
        }
        await waitForTimeout(timing.pollIntervalMs);
      }
    },
  };
}
