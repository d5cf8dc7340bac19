import type { DemoProgramme } from './types';

export const ENTERTAINMENT = {
  keepersLight: {
    title: 'The Keeper’s Light',
    genre: 'drama',
    description:
      'Autumn 1931. The last keeper of Skerry Point takes on an assistant who knows more about the wreck of the Halcyon than she admits.',
    artwork: 'lighthouse.jpg',
    series: {
      seasonNumber: 1,
      episodeTitles: [
        'Landfall',
        'The Relief Boat',
        'Oil and Wick',
        'A Ship Unlisted',
        'Spring Tide',
        'The Inquiry',
        'Fog Signal',
        'Last Watch',
      ],
    },
    ageRating: 12,
    starRating: 90,
  },
  harbourStreet: {
    title: 'Harbour Street',
    genre: 'drama',
    description:
      'DS Imogen Pryce works the night shift in a port town where everybody has seen something and nobody will say what.',
    artwork: 'harbour-moon.jpg',
    series: {
      seasonNumber: 4,
      episodeTitles: [
        'Low Water',
        'The Night Ferry',
        'Bonded Goods',
        'A Friend of the Family',
        'Slack Tide',
        'The Pilot’s Daughter',
        'Dead Reckoning',
        'Safe Passage',
      ],
    },
    ageRating: 15,
    starRating: 80,
  },
  spinToWin: {
    title: 'Spin to Win',
    genre: 'show',
    description:
      'Three families, one giant wheel and a jackpot that doubles with every right answer. Dev Kapoor asks the questions.',
    artwork: 'quiz.jpg',
    series: {
      seasonNumber: 12,
      episodeTitles: [
        'First Heat',
        'Second Heat',
        'Third Heat',
        'Fourth Heat',
        'Last Chance',
        'Semi-final',
        'Grand Final',
      ],
    },
  },
  millLane: {
    title: 'Mill Lane',
    genre: 'drama',
    description:
      'Life, love and long-held grudges in a Pennine village with one pub and no secrets.',
    series: {
      seasonNumber: 31,
      episodeTitles: [
        'The Letter',
        'Last Orders',
        'An Old Flame',
        'Boundary Dispute',
        'The Christening',
        'Moving Day',
        'Home Truths',
      ],
    },
  },
  atticTreasures: {
    title: 'Attic Treasures',
    genre: 'leisure',
    description:
      'The valuers visit a family who are clearing the loft, and take the best finds to auction.',
    series: {
      seasonNumber: 9,
      episodeTitles: ['Ludlow', 'Whitby', 'St Ives', 'Hexham', 'Rye', 'Oban', 'Tenby'],
    },
  },
  kitchenTable: {
    title: 'The Kitchen Table',
    genre: 'show',
    description: 'Conversation, advice and a recipe for tonight, live from the studio.',
  },
  lastWord: {
    title: 'The Last Word',
    genre: 'show',
    description:
      'Two contestants race the clock to turn nine letters into the longest word they can.',
  },
  lateShow: {
    title: 'Late with Nina Okafor',
    genre: 'show',
    description:
      'Guests from film, sport and music join Nina on the sofa, with the house band playing them out.',
    artwork: 'city-night.jpg',
    ageRating: 15,
  },
  flatmates: {
    title: 'Flat 4B',
    genre: 'drama',
    description: 'Sitcom. Four strangers share a lease, a boiler and very little else.',
    series: {
      seasonNumber: 3,
      episodeTitles: ['The Rota', 'Deposit', 'Plus One', 'The Inspection', 'Bin Day', 'Sublet'],
    },
  },
  standUp: {
    title: 'Stand Up at the Corn Exchange',
    genre: 'show',
    description: 'Three comedians get ten minutes each in front of a sold-out hall.',
    ageRating: 15,
  },
  inspectorVale: {
    title: 'Inspector Vale',
    genre: 'drama',
    description:
      'The unhurried detective investigates another death in a county with far too many of them.',
    series: {
      seasonNumber: 6,
      episodeTitles: [
        'A Death in the Orchard',
        'The Bell Ringers',
        'Cold Frame',
        'The Regatta',
        'Evensong',
        'Winter Fair',
      ],
    },
    ageRating: 12,
    starRating: 70,
  },
  teleshopping: { title: 'Teleshopping' },
} satisfies Record<string, DemoProgramme>;
