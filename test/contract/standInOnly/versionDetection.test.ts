import type { StandInOptions } from '@test/standInServer';

import { buildLogin, connectTvServer, startAndConnect, startServer } from '../support/connections';

describe('version detection', () => {
  it.each<StandInOptions>([
    { version: '3.0' },
    { version: '4.0', softwareVersion: '3.9.181', apiVersion: 12 },
    { version: '4.0', softwareVersion: '3.9.1368', apiVersion: 14 },
  ])('refuses %j', async options => {
    await expect(startAndConnect(options)).rejects.toMatchObject({ kind: 'unsupportedVersion' });
  });

  it.each(['4.0', '4.2', '4.3'] as const)(
    'infers %s from the API level of an unversioned build',
    async version => {
      const { client } = await startAndConnect({ version, softwareVersion: '0.0.0~unknown' });

      expect(client.info.version).toBe(version);
    },
  );

  it('detects a server again after an upgrade', async () => {
    const { server } = await startAndConnect({ version: '3.4' });
    server.configure({ version: '4.3' });

    const client = await connectTvServer(buildLogin(server));

    expect(client.info.version).toBe('4.3');
  });

  it('adopts the web root of a server that redirects to it', async () => {
    const { server, client } = await startAndConnect({ webRoot: '/tvh' }, { webRoot: '' });

    const { url } = await client.streams.createHeaderRequest({ kind: 'recording', uuid: '7' });

    expect(url).toBe(`${server.url}/tvh/dvrfile/7`);
  });

  it.each([
    [{ kind: 'html' }, 'notTvheadend'],
    [{ kind: 'rawBody', status: 404 }, 'notTvheadend'],
    [{ kind: 'rawBody', body: '{"name":"router"}' }, 'notTvheadend'],
    [{ kind: 'serverError' }, 'http'],
    [{ kind: 'cutBody' }, 'unreachable'],
  ] as const)('reports the response %j as %s', async (fault, kind) => {
    const server = await startServer();
    server.injectFault(fault);

    await expect(connectTvServer(buildLogin(server))).rejects.toMatchObject({ kind });
  });

  it('reports a closed port as unreachable', async () => {
    const server = await startServer();
    await server.stop();

    await expect(connectTvServer(buildLogin(server))).rejects.toMatchObject({
      kind: 'unreachable',
    });
  });
});
