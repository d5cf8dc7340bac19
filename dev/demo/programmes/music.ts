import type { DemoProgramme } from './types';

export const MUSIC = {
  foundry: {
    title: 'Live at the Foundry',
    genre: 'music',
    description: 'A full set recorded in front of six hundred people in a former ironworks.',
    artwork: 'concert.jpg',
    subtitle: 'The Paper Lanterns',
  },
  chart: {
    title: 'The Top 40',
    genre: 'music',
    description: 'This week’s biggest songs, counted down to number one.',
  },
  festival: {
    title: 'Festival Nights',
    genre: 'music',
    description: 'Headline performances from the summer’s main stages.',
    artwork: 'concert.jpg',
  },
  nonStop: {
    title: 'Non-stop Classics',
    genre: 'music',
    description: 'Back-to-back videos from five decades.',
  },
  breakfast: {
    title: 'Breakfast with Sam Oduya',
    genre: 'music',
    description: 'Music, headlines and the daily mystery sound.',
  },
  afternoonPlay: {
    title: 'The Afternoon Play',
    genre: 'drama',
    description: 'New writing for radio, with a full cast.',
  },
  drivetime: {
    title: 'Drivetime',
    genre: 'music',
    description: 'Requests and travel news for the journey home.',
  },
  concert: {
    title: 'The Evening Concert',
    genre: 'music',
    description: 'The Northern Sinfonietta plays Sibelius and Grieg, live from the City Hall.',
  },
  jazz: {
    title: 'Jazz After Hours',
    genre: 'music',
    description: 'Small groups, slow tempos and a few rare pressings.',
  },
} satisfies Record<string, DemoProgramme>;
