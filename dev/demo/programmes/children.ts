import type { DemoProgramme } from './types';

export const CHILDREN = {
  upAndAway: {
    title: 'Up, Up and Away',
    genre: 'children',
    description:
      'Pip and Juniper go wherever the wind takes their balloon, and are always home for tea.',
    artwork: 'balloons.jpg',
    series: {
      seasonNumber: 2,
      episodeTitles: [
        'The Cloud Sheep',
        'Lost Kite',
        'Over the Rainbow',
        'A Windy Day',
        'The Moon Picnic',
        'Snow Day',
      ],
    },
  },
  bedtime: {
    title: 'Bedtime Stories',
    genre: 'children',
    description: 'A familiar voice reads a favourite picture book.',
  },
  badger: {
    title: 'Badger & Friends',
    genre: 'children',
    description: 'Badger has a plan, and the rest of the wood has to help put it right.',
    artwork: 'forest-mist.jpg',
  },
  makeIt: {
    title: 'Make It!',
    genre: 'children',
    description: 'Things to build from boxes, string and whatever is in the recycling.',
  },
  spaceCadets: {
    title: 'Space Cadets',
    genre: 'children',
    description: 'Five young recruits and one nervous robot learn to fly a starship.',
    artwork: 'planet.jpg',
  },
  closedown: { title: 'Back at 06:00' },
} satisfies Record<string, DemoProgramme>;
