import { once } from 'node:events';
import { get } from 'node:http';

import { TEST_LOGINS, WRONG_PASSWORD } from '@dev/credentials';
import { secondsInDay } from 'date-fns/constants';

import { createChannel, createEvent, createRecording, getNowSeconds } from './builders';
import { generateData } from './generator/generateData';
import { createBasicHeaders, startBasicServer } from './startBasicServer';

const channel = createChannel();
const event = createEvent({ channelUuid: channel.uuid });
const recording = createRecording();
const data = { channels: [channel], events: [event], recordings: [recording] };

describe('authentication', () => {
  it.each([
    ['4.0', 200],
    ['4.2', 200],
    ['4.3', 401],
  ])('answers Basic credentials on a default %s with %i', async (version, status) => {
    const server = await startBasicServer({ version, authMode: 'default' });

    expect((await server.get('/api/serverinfo')).status).toBe(status);
  });

  it.each([
    ['4.2', 401],
    ['4.3', 403],
  ])('answers a wrong password on %s with %i', async (version, status) => {
    const server = await startBasicServer({ version, passwords: { admin: WRONG_PASSWORD } });

    expect((await server.get('/api/serverinfo')).status).toBe(status);
  });

  it('denies the status to a user without the admin right', async () => {
    const server = await startBasicServer();

    const response = await server.get(
      '/api/status/inputs',
      {},
      createBasicHeaders(TEST_LOGINS.viewer),
    );

    expect(response.status).toBe(403);
  });

  it('accepts a ticket for 300 seconds', async () => {
    const server = await startBasicServer({ data });
    const playlist = await (await server.get(`/play/ticket/dvrfile/${recording.uuid}`)).text();
    const ticketUrl = playlist.trim().split('\n').at(-1);
    expect((await fetch(ticketUrl)).status).toBe(200);

    server.configure({ getNowMs: () => Date.now() + 300_000 });

    expect((await fetch(ticketUrl)).status).toBe(401);
  });
});

describe('grids', () => {
  it('returns 50 rows by default', async () => {
    const server = await startBasicServer({ data: generateData({ channelCount: 60 }) });

    const { entries, total } = await server.getJson('/api/channel/grid');

    expect([entries.length, total]).toEqual([50, 60]);
  });

  it('returns the events of all channels for an unknown channel', async () => {
    const server = await startBasicServer({ data });

    const body = await server.getJson('/api/epg/events/grid', { channel: 'unknown' });

    expect(body.totalCount).toBe(1);
  });

  it('omits an event that has ended', async () => {
    const server = await startBasicServer({ data, getNowMs: () => event.stop * 1000 });

    expect(await server.getJson('/api/epg/events/grid')).toEqual({ totalCount: 0, entries: [] });
  });

  it('leaves a control character unescaped on 4.2', async () => {
    const events = [{ ...event, title: 'A\u0001B' }];
    const server = await startBasicServer({ version: '4.2', data: { ...data, events } });

    expect(await (await server.get('/api/epg/events/grid')).text()).toContain('A\u0001B');
  });

  it('generates one running event per channel', async () => {
    const nowSeconds = getNowSeconds();
    const server = await startBasicServer({
      data: generateData({ channelCount: 40, nowSeconds }),
      getNowMs: () => (nowSeconds + secondsInDay) * 1000,
    });

    const { entries } = await server.getJson('/api/epg/events/grid', { mode: 'now' });

    expect(entries).toHaveLength(40);
    expect(new Set(entries.map(entry => entry.channelUuid)).size).toBe(40);
  });
});

describe('recordings', () => {
  const createParams = { event_id: event.eventId, config_uuid: '' };

  it.each([
    ['scheduled', event.start - 60],
    ['recording', event.start],
    ['completed', event.stop],
  ])('reports an entry as %s when the clock reaches that phase', async (expected, seconds) => {
    const server = await startBasicServer({ data: { ...data, recordings: [] } });
    await server.get('/api/dvr/entry/create_by_event', createParams);

    server.configure({ getNowMs: () => seconds * 1000 });

    expect((await server.getJson('/api/dvr/entry/grid')).entries[0].sched_status).toBe(expected);
  });

  it('answers a duplicate with an empty object', async () => {
    const server = await startBasicServer({ data });
    await server.get('/api/dvr/entry/create_by_event', createParams);

    expect(await server.getJson('/api/dvr/entry/create_by_event', createParams)).toEqual({});
  });

  it('serves a byte range of the file', async () => {
    const server = await startBasicServer({ data });
    const headers = { ...createBasicHeaders(), Range: 'bytes=0-1' };

    const response = await server.get(`/dvrfile/${recording.uuid}`, {}, headers);

    expect([response.status, (await response.arrayBuffer()).byteLength]).toEqual([206, 2]);
  });
});

describe('streams', () => {
  it('lists an open stream as a subscription', async () => {
    const server = await startBasicServer({ data });

    const stream = await server.get(`/stream/channel/${channel.uuid}`);
    const { entries } = await server.getJson('/api/status/subscriptions');
    await stream.body.cancel();

    expect(entries).toMatchObject([{ channel: channel.name, state: 'Running' }]);
  });

  it('closes the connection when no tuner is free', async () => {
    const server = await startBasicServer({ data, hasNoFreeTuner: true });

    await expect(server.get(`/stream/channel/${channel.uuid}`)).rejects.toThrow('fetch failed');
  });
});

describe('comet', () => {
  it('delivers a log line to a waiting poll', async () => {
    const server = await startBasicServer();
    const { boxid } = await server.getJson('/comet/poll');

    const poll = server.getJson('/comet/poll', { boxid });
    server.emitLogLine('mpegts: tuning');

    expect((await poll).messages[0].logtxt).toMatch(/ mpegts: tuning$/);
  });
});

describe('faults', () => {
  it('affects only as many requests as its count', async () => {
    const server = await startBasicServer();
    server.injectFault({ kind: 'serverError', count: 1 });

    await server.get('/api/serverinfo');
    await server.get('/api/serverinfo');

    expect(server.requests.map(request => request.status)).toEqual([500, 200]);
  });

  it('applies a change whose response it drops', async () => {
    const server = await startBasicServer({ data });
    server.injectFault({ kind: 'dropResponse' });

    await expect(server.get('/api/idnode/delete', { uuid: recording.uuid })).rejects.toThrow();

    expect(server.state.recordings).toEqual([]);
  });

  it('cuts a body after the headers', async () => {
    const server = await startBasicServer();
    server.injectFault({ kind: 'cutBody' });

    await expect(server.getJson('/api/serverinfo')).rejects.toThrow('terminated');
  });
});

describe('3.x', () => {
  it('answers an API path on 3.4 with a status line that cannot be parsed', async () => {
    const server = await startBasicServer({ version: '3.4' });

    const request = get(`${server.url}/api/serverinfo`, { headers: createBasicHeaders() });
    const [error] = await once(request, 'error');

    expect(error.code).toBe('HPE_INVALID_STATUS');
  });

  it('flags a request that would crash a real server', async () => {
    const server = await startBasicServer({ version: '3.4' });

    await expect(server.get('/dvr', { op: 'recordEvent' })).rejects.toThrow();

    expect(server.crashRequests).toMatchObject([{ path: '/dvr' }]);
  });
});
