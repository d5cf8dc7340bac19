import type { DemoProgramme } from './types';

export const SPORT = {
  cupNight: {
    title: 'Cup Night Live',
    genre: 'sport',
    description:
      'Every minute of tonight’s tie, with extra time and penalties if they are needed. Kick-off is at 19:45.',
    artwork: 'stadium.jpg',
    subtitle: 'Northgate Rovers v Port Ellery',
  },
  finalWhistle: {
    title: 'The Final Whistle',
    genre: 'sport',
    description: 'All the goals, the talking points and the managers’ reactions.',
    artwork: 'stadium.jpg',
  },
  sportsDesk: {
    title: 'Sports Desk',
    genre: 'sport',
    description: 'Results, team news and transfers from across the country.',
  },
  cycling: {
    title: 'Cycling: Tour of the Highlands',
    genre: 'sport',
    description: 'The peloton tackles 180 kilometres and three categorised climbs.',
    artwork: 'mountain-dawn.jpg',
  },
  sailing: {
    title: 'Sailing: The Ocean Series',
    genre: 'sport',
    description: 'Highlights from on board as the fleet heads into the Southern Ocean.',
    artwork: 'ocean-sail.jpg',
  },
  snooker: {
    title: 'Snooker: The Northern Open',
    genre: 'sport',
    description: 'Live coverage of the quarter-finals, played over the best of eleven frames.',
  },
  classicMatches: {
    title: 'Classic Matches',
    genre: 'sport',
    description: 'A famous final from the archive, shown in full with the original commentary.',
  },
} satisfies Record<string, DemoProgramme>;
