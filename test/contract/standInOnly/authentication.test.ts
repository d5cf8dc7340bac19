import { ANONYMOUS_LOGIN, TEST_LOGINS, WRONG_PASSWORD } from '@dev/credentials';
import { createChannel, type StandInOptions, type StandInServer } from '@test/standInServer';

import {
  buildLogin,
  connectTvServer,
  startAndConnect,
  startServer,
  SUPPORTED_VERSIONS,
} from '../support/connections';

function listSchemes(server: StandInServer): string[] {
  return [
    ...new Set(
      server.requests.flatMap(({ headers }) => headers.authorization?.split(' ')[0] ?? []),
    ),
  ];
}

describe('sign-in', () => {
  it.each<[StandInOptions, string]>([
    [{ version: '4.0' }, 'Basic'],
    [{ version: '4.2' }, 'Digest'],
    [{ authMode: 'basic' }, 'Basic'],
    [{ authMode: 'both' }, 'Digest'],
    [{ digestAlgorithm: 'MD5' }, 'Digest'],
    [{ digestAlgorithm: 'SHA-256' }, 'Digest'],
    [{ digestAlgorithm: 'SHA-512-256' }, 'Digest'],
  ])('answers the challenge of %j with %s only', async (options, expectedScheme) => {
    const server = await startServer(options);

    await connectTvServer(buildLogin(server));

    expect(listSchemes(server)).toEqual([expectedScheme]);
  });

  it('takes one request for the challenge, then one each for the version and the rights', async () => {
    const server = await startServer();

    await connectTvServer(buildLogin(server));

    expect(server.requests).toHaveLength(3);
  });

  it('needs no login on a server without access control', async () => {
    const { client } = await startAndConnect({ authMode: 'none' }, ANONYMOUS_LOGIN);

    expect(client.info.rights).toEqual({ isAdmin: true, canRecord: true });
  });

  it('rejects a missing login', async () => {
    await expect(startAndConnect({}, ANONYMOUS_LOGIN)).rejects.toMatchObject({
      kind: 'auth',
    });
  });

  describe.each(SUPPORTED_VERSIONS)('on %s', version => {
    const anonymousOptions: StandInOptions = { version, anonymousRights: ['webInterface'] };

    it('uses the login although the server has an anonymous entry', async () => {
      const { client } = await startAndConnect(anonymousOptions);

      expect(client.info.rights.isAdmin).toBe(true);
    });

    it('uses the anonymous entry without a username', async () => {
      const { client } = await startAndConnect(anonymousOptions, ANONYMOUS_LOGIN);

      expect(client.info.rights).toEqual({ isAdmin: false, canRecord: false });
    });

    it('rejects a user without the web interface right', async () => {
      const connection = startAndConnect({ version, rights: { admin: ['streaming'] } });

      await expect(connection).rejects.toMatchObject({ kind: 'auth' });
    });

    it('reports a missing DVR right as forbidden', async () => {
      const { client } = await startAndConnect({ version }, TEST_LOGINS.watcher);

      await expect(client.recordings.getRecordings()).rejects.toMatchObject({ kind: 'forbidden' });
    });
  });

  it('keeps the password out of the error', async () => {
    const server = await startServer({ authMode: 'basic' });

    const error = await connectTvServer(buildLogin(server, { password: WRONG_PASSWORD })).catch(
      rejection => rejection,
    );

    expect(Object.keys(error).sort()).toEqual(['httpStatus', 'kind', 'name']);
    expect(error.message).not.toContain(WRONG_PASSWORD);
  });
});

describe('a signed-in client', () => {
  it('reuses the challenge', async () => {
    const { server, client } = await startAndConnect();

    await client.channels.getChannels();

    expect(server.requests).toHaveLength(1);
  });

  it('stops repeating a request that the user has no right for', async () => {
    const { server, client } = await startAndConnect({ version: '4.2' }, TEST_LOGINS.viewer);

    await client.status.getInputs().catch(() => undefined);

    expect(
      server.requests.filter(({ path }) => path === '/api/status/inputs').length,
    ).toBeLessThanOrEqual(4);
  });

  describe.each(['4.2', '4.3'] as const)(
    'after the nonce of six idle connections expired on %s',
    version => {
      async function connectAndExpireNonce() {
        const { server, client } = await startAndConnect({
          version,
          data: { channels: [createChannel()] },
        });
        await Promise.all(Array.from({ length: 6 }, () => client.channels.getTags()));
        server.expireNonces();
        return { server, client };
      }

      it('completes one request', async () => {
        const { client } = await connectAndExpireNonce();

        expect(await client.channels.getChannels()).toHaveLength(1);
      });

      it('completes concurrent requests', async () => {
        const { client } = await connectAndExpireNonce();

        const lists = await Promise.all(
          Array.from({ length: 3 }, () => client.channels.getChannels()),
        );

        expect(lists.flat()).toHaveLength(3);
      });

      it('signs in again', async () => {
        const { server } = await connectAndExpireNonce();

        expect((await connectTvServer(buildLogin(server))).info.rights.isAdmin).toBe(true);
      });
    },
  );

  it('does not send Basic after the server asked for Digest', async () => {
    const { server, client } = await startAndConnect();
    server.configure({ authMode: 'basic' });

    await client.channels.getChannels().catch(() => undefined);

    expect(listSchemes(server)).toEqual(['Digest']);
  });

  it('sends long parameters in a form body', async () => {
    const { server, client } = await startAndConnect();

    await client.guide.searchEvents({ text: 'ü'.repeat(200), scope: 'title', limit: 1 });

    expect(server.requests).toMatchObject([{ method: 'POST', url: '/api/epg/events/grid' }]);
  });
});
