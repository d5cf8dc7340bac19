import type { StandInProgramme } from '../types';
import type { Random } from './Random';

const SERIES_COUNT = 800;
const EPISODES_PER_SERIES = 6;
const MIN_DESCRIPTION_LENGTH = 225;
const GENRES = [16, 16, 32, 48, 64, 80, 96, 112, 128, 144, 160];

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

const ADJECTIVES = splitWords(`
  ancient bitter brave broken careful coastal crowded curious distant early electric famous final
  forgotten frozen gentle golden grand hidden humble lonely lost lucky midnight modern narrow northern
  peculiar quiet reluctant remote restless royal rural secret silent stubborn sudden unlikely wild`);
const NOUNS = splitWords(`
  airfield archive bakery border bridge canal carnival castle choir compass desert diary dynasty empire
  engine estate factory festival forest fortune frontier gallery garden glacier harbour hospital island
  journey kitchen lantern library lighthouse market meadow mountain museum orchard orchestra parliament
  quarry railway reef river signal stadium summit theatre valley village vineyard voyage workshop`);
const PEOPLE = splitWords(`
  apprentice architect astronomer baker biologist captain chef collector composer detective diver doctor
  engineer farmer gardener historian inspector inventor journalist judge mechanic nurse painter pilot
  ranger reporter sailor sculptor student surgeon teacher vet volunteer weaver`);
const VERBS = splitWords(`
  abandons builds challenges crosses defends discovers documents escapes examines explores follows
  inherits investigates joins leaves maps photographs protects questions reaches rebuilds recalls
  rescues restores revisits searches sells studies transforms uncovers visits`);
const LINKS = splitWords('above across after behind below beside beyond despite inside near under');
const SYLLABLES = splitWords(`
  al an bar bel bro cal dor el fen gar hal is jo kel lin mar nor os pel quin ros sel tam ul ven wyn`);

function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function generateName(random: Random): string {
  const syllableCount = 2 + random.nextIndex(2);
  return capitalise(
    Array.from({ length: syllableCount }, () => random.pickItem(SYLLABLES)).join(''),
  );
}

function generateTitle(random: Random): string {
  return `${capitalise(random.pickItem(ADJECTIVES))} ${capitalise(random.pickItem(NOUNS))}`;
}

function generateSentence(random: Random): string {
  const subject = `${random.pickItem(PEOPLE)} ${generateName(random)} ${generateName(random)}`;
  const object = `the ${random.pickItem(ADJECTIVES)} ${random.pickItem(NOUNS)}`;
  const location = `${random.pickItem(LINKS)} the ${random.pickItem(NOUNS)} of ${generateName(random)}`;
  return `${capitalise(subject)} ${random.pickItem(VERBS)} ${object} ${location}.`;
}

function generateDescription(random: Random): string {
  let description = generateSentence(random);
  while (description.length < MIN_DESCRIPTION_LENGTH) {
    description += ` ${generateSentence(random)}`;
  }
  return description;
}

/** Descriptions average about 260 characters and compress like those of a real guide. */
export function generateProgrammes(random: Random): StandInProgramme[] {
  return Array.from({ length: SERIES_COUNT }).flatMap(() => {
    const title = generateTitle(random);
    const seriesLinkUri = `crid://guide.example/${random.nextIndex(2 ** 30)}`;
    const genres = [random.pickItem(GENRES)];
    const seasonNumber = random.nextIndex(2) === 0 ? 1 + random.nextIndex(9) : undefined;
    return Array.from({ length: EPISODES_PER_SERIES }, (_, index) => ({
      title,
      description: generateDescription(random),
      genres,
      seriesLinkUri,
      episodeUri: `${seriesLinkUri}/${random.nextIndex(2 ** 30)}`,
      ...(seasonNumber && {
        subtitle: generateTitle(random),
        seasonNumber,
        episodeNumber: index + 1,
      }),
    }));
  });
}
