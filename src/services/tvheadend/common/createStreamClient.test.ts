import { readFixture } from '@test/fixtures/readFixture';

import { parseTicket } from './createStreamClient';

describe('parseTicket', () => {
  it.each([
    ['3.2', 'playlist-channel'],
    ['3.4', 'playlist-channel'],
    ['4.0.10', 'play_channel'],
    ['4.2.8', 'play_channel'],
    ['4.3', 'play_ticket_channel'],
  ])('finds the ticket of %s in %s', (version, name) => {
    expect(parseTicket(readFixture(version, name))).toMatch(/^[\da-f]{40}$/i);
  });

  it.each([
    ['4.0.10', 'play_ticket_channel'],
    ['4.2.8', 'play_ticket_channel'],
    ['4.3', 'play_channel'],
  ])('finds no usable ticket of %s in %s', (version, name) => {
    expect(parseTicket(readFixture(version, name))).toBeUndefined();
  });
});
