import type { DemoProgramme } from './types';

export const FILMS = {
  cityAfterDark: {
    title: 'City After Dark',
    genre: 'drama',
    description:
      'A night-bus driver finds a briefcase on the top deck and has until dawn to return it. Thriller starring Marta Lindqvist and Joel Adeyemi.',
    artwork: 'city-night.jpg',
    copyrightYear: 2019,
    ageRating: 15,
    starRating: 80,
  },
  longDryRoad: {
    title: 'The Long Dry Road',
    genre: 'drama',
    description:
      'Two estranged sisters drive their father’s ashes across the desert in a truck that will not survive the journey.',
    artwork: 'desert.jpg',
    copyrightYear: 2022,
    ageRating: 12,
    starRating: 90,
  },
  summerOfBalloons: {
    title: 'The Summer of Balloons',
    genre: 'drama',
    description:
      'A retired engineer and his granddaughter enter a cross-country balloon race with a canopy sewn from tents.',
    artwork: 'balloons.jpg',
    copyrightYear: 2016,
    starRating: 70,
  },
  nightMail: {
    title: 'Night Mail to Vienna',
    genre: 'drama',
    description:
      'A courier boards the sleeper with one ticket and two passports. Restored print of the classic spy film.',
    artwork: 'viaduct.jpg',
    copyrightYear: 1958,
    ageRating: 12,
    starRating: 100,
  },
  farSide: {
    title: 'The Far Side of Titan',
    genre: 'drama',
    description: 'The crew of a survey ship wake eleven years early, and one berth is empty.',
    artwork: 'planet.jpg',
    copyrightYear: 2024,
    ageRating: 12,
    starRating: 60,
  },
  southOfTheCape: {
    title: 'South of the Cape',
    genre: 'drama',
    description:
      'The true story of the first woman to sail alone round the world against the prevailing winds.',
    artwork: 'ocean-sail.jpg',
    copyrightYear: 2011,
    ageRating: 12,
    starRating: 80,
  },
  piano: {
    title: 'A Piano for Mrs Aldous',
    genre: 'drama',
    description:
      'Two removal men have one afternoon to get a concert grand to the top of a lighthouse. Black-and-white comedy.',
    copyrightYear: 1949,
    starRating: 70,
  },
  cafe: {
    title: 'Café Müller’s Last Summer',
    genre: 'drama',
    description:
      'The regulars of a lakeside café plot to save it from the developers. In German with English subtitles.',
    copyrightYear: 2021,
    ageRating: 12,
    starRating: 80,
  },
  filmWeek: {
    title: 'The Film Week',
    genre: 'arts',
    description:
      'Reviews of the new releases, and a director on the scene they would most like to shoot again.',
  },
} satisfies Record<string, DemoProgramme>;
