import { compareChannels, getChannelInitials } from './channel';

it('orders unnumbered channels last, by name', () => {
  const channels = [
    { name: 'Webcam' },
    { name: 'Archive' },
    { name: 'Terra', number: { major: 5, minor: 0 } },
  ];

  expect(channels.sort(compareChannels).map(({ name }) => name)).toEqual([
    'Terra',
    'Archive',
    'Webcam',
  ]);
});

it.each([
  ['North News', 'NN'],
  ['Terra', 'TER'],
  ['écran +1', 'É1'],
  ['***', 'TV'],
])('gives %s the initials %s', (name, expected) => {
  expect(getChannelInitials(name)).toBe(expected);
});
