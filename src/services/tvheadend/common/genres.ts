import type { Genre } from '@/models/epgEvent';

/** In the order of the content categories 1 to 10 of ETSI EN 300 468. */
const GENRES: Genre[] = [
  'drama',
  'news',
  'show',
  'sport',
  'children',
  'music',
  'arts',
  'society',
  'science',
  'leisure',
];

export function getGenreOfCategory(category: number | undefined): Genre | undefined {
  return category === undefined ? undefined : GENRES[category - 1];
}

/** Returns the first known genre. The high four bits of a code are its category. */
export function getGenreOfCodes(codes: number[] = []): Genre | undefined {
  return codes.map(code => getGenreOfCategory(code >> 4)).find(genre => genre !== undefined);
}
