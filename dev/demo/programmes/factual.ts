import type { DemoProgramme } from './types';

export const FACTUAL = {
  northernSkies: {
    title: 'Under Northern Skies',
    genre: 'science',
    description:
      'Three hundred kilometres above the Arctic Circle, a team waits out six weeks of darkness for the strongest aurora in a decade.',
    artwork: 'aurora.jpg',
    series: {
      seasonNumber: 2,
      episodeTitles: [
        'First Snow',
        'The Herders',
        'Sea Ice',
        'The Longest Night',
        'Solar Wind',
        'Return of the Sun',
        'The Thaw',
      ],
    },
    starRating: 90,
  },
  oldForest: {
    title: 'The Old Forest',
    genre: 'science',
    description:
      'A year among trees that were saplings when the Romans left, filmed from the roots to the canopy.',
    artwork: 'forest-mist.jpg',
    series: {
      seasonNumber: 1,
      episodeTitles: [
        'Roots',
        'The Understorey',
        'Night Shift',
        'The Fallen Giant',
        'Canopy',
        'Seed Year',
      ],
    },
    starRating: 80,
  },
  firstLight: {
    title: 'First Light',
    genre: 'science',
    description:
      'One landscape, filmed in real time from the last stars to full day. No music and no narration.',
    artwork: 'mountain-dawn.jpg',
  },
  desertLives: {
    title: 'Desert Lives',
    genre: 'science',
    description: 'How foxes, beetles and people find water where it has not rained for nine years.',
    artwork: 'desert.jpg',
    series: {
      seasonNumber: 1,
      episodeTitles: ['Fog Catchers', 'The Salt Road', 'After Dark', 'Oasis', 'The Flood'],
    },
  },
  railways: {
    title: 'Great Mountain Railways',
    genre: 'leisure',
    description:
      'Alys Morgan rides the lines that engineers said could never be built, and meets the people who keep them open in winter.',
    artwork: 'viaduct.jpg',
    series: {
      seasonNumber: 3,
      episodeTitles: [
        'The Glacier Line',
        'Over the Andes',
        'Darjeeling by Steam',
        'Forty Arches',
        'The Fjord Railway',
        'Rack and Pinion',
        'The Highland Sleeper',
      ],
    },
    starRating: 80,
  },
  openWater: {
    title: 'Open Water',
    genre: 'leisure',
    description:
      'A family with no sailing experience sells the house and sets off round Britain in a 28-foot boat.',
    artwork: 'ocean-sail.jpg',
    series: {
      seasonNumber: 1,
      episodeTitles: [
        'Casting Off',
        'Land’s End',
        'The Irish Sea',
        'Becalmed',
        'Cape Wrath',
        'Homeward',
      ],
    },
  },
  rings: {
    title: 'Rings of Saturn',
    genre: 'science',
    description:
      'What thirteen years in orbit taught us about the most beautiful object in the solar system.',
    artwork: 'planet.jpg',
    series: {
      seasonNumber: 1,
      episodeTitles: [
        'Arrival',
        'The Shepherd Moons',
        'Titan',
        'Geysers of Enceladus',
        'The Final Dive',
      ],
    },
  },
  deepField: {
    title: 'Deep Field',
    genre: 'science',
    description:
      'Astronomers point a telescope at an empty patch of sky and find ten thousand galaxies.',
  },
  howItWorks: {
    title: 'How It Really Works',
    genre: 'science',
    description: 'Everyday machines are taken apart, explained and, usually, put back together.',
    series: {
      seasonNumber: 7,
      episodeTitles: ['Lifts', 'Zips', 'The Microwave', 'Canal Locks', 'Barcodes', 'Wind Turbines'],
    },
  },
  castles: {
    title: 'Castles & Keeps',
    genre: 'arts',
    description: 'Historian Tom Achebe reads the story of a fortress from its stones.',
    series: {
      seasonNumber: 2,
      episodeTitles: [
        'The Marches',
        'Under Siege',
        'The Royal Apartments',
        'Slighted',
        'Romantic Ruins',
      ],
    },
  },
  dig: {
    title: 'The Three-Day Dig',
    genre: 'arts',
    description:
      'Archaeologists have one long weekend to find out what lies under a farmer’s field.',
    series: {
      seasonNumber: 14,
      episodeTitles: [
        'A Roman Villa',
        'The Lost Priory',
        'Saxon Gold',
        'The Airfield',
        'A Bronze Age Causeway',
      ],
    },
  },
  lighthouses: {
    title: 'Lighthouses: A History',
    genre: 'arts',
    description: 'The family of engineers who lit the most dangerous coast in Europe.',
    artwork: 'lighthouse.jpg',
  },
  coastalWalks: {
    title: 'Coastal Walks',
    genre: 'leisure',
    description: 'Ten miles of cliff path, a tide table and a good lunch at the end.',
    artwork: 'ocean-sail.jpg',
  },
  gardens: {
    title: 'The Weekend Gardener',
    genre: 'leisure',
    description: 'Jobs for the week, and a visit to a small garden with big ideas.',
  },
  supper: {
    title: 'Supper in Thirty',
    genre: 'leisure',
    description: 'Rosa Bellini cooks a whole meal in real time, washing-up not included.',
    artwork: 'kitchen.jpg',
    series: {
      seasonNumber: 5,
      episodeTitles: [
        'Pizza Night',
        'One Pot',
        'From the Freezer',
        'Market Fish',
        'Meat-free Monday',
        'Store Cupboard',
      ],
    },
  },
  bakery: {
    title: 'The Village Bakery',
    genre: 'leisure',
    description:
      'Amateur bakers take over a real shop for a day and the customers pick the winner.',
    artwork: 'kitchen.jpg',
  },
  streetFood: {
    title: 'Street Food Stories',
    genre: 'leisure',
    description: 'The cooks behind the longest queues in the world’s night markets.',
    artwork: 'city-night.jpg',
  },
} satisfies Record<string, DemoProgramme>;
