import { compareTexts, normalizeSearchText } from '@/utils/text';

/** `5.10` is major 5, minor 10, which is a different channel from `5.1`. */
export interface ChannelNumber {
  major: number;
  /** 0 when the number has no minor part. */
  minor: number;
}

export interface Channel {
  uuid: string;
  name: string;
  number?: ChannelNumber;
  /** Absolute http or https URL. */
  iconUrl?: string;
  tagUuids: string[];
}

export interface ChannelTag {
  uuid: string;
  name: string;
}

export function formatChannelNumber(number: ChannelNumber | undefined): string {
  if (!number) {
    return '';
  }
  return number.minor === 0 ? `${number.major}` : `${number.major}.${number.minor}`;
}

/** Orders by number. Unnumbered channels come last, and equal numbers are ordered by name. */
export function compareChannels(first: Channel, second: Channel): number {
  return compareNumbers(first.number, second.number) || compareTexts(first.name, second.name);
}

function compareNumbers(first?: ChannelNumber, second?: ChannelNumber): number {
  if (first && second) {
    return first.major - second.major || first.minor - second.minor;
  }
  return Number(!first) - Number(!second);
}

/** `North News` gives `NN`, and `Terra` gives `TER`. */
export function getChannelInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [];
  const letters =
    words.length === 1 ? Array.from(words[0]) : words.map(word => Array.from(word)[0]);
  return letters.slice(0, 3).join('').toUpperCase() || 'TV';
}

/** `3  North News`, or the name alone for an unnumbered channel. */
export function formatChannelLabel({ number, name }: Channel): string {
  return number ? `${formatChannelNumber(number)}  ${name}` : name;
}

/** Returns a function that lists the channels whose name contains a text or whose number starts with it. */
export function createChannelSearch(channels: Channel[]): (text: string) => Channel[] {
  const entries = channels.map(channel => ({
    channel,
    name: toSearchKey(channel.name),
    number: formatChannelNumber(channel.number),
  }));
  return text => {
    const key = toSearchKey(text);
    return entries
      .filter(({ name, number }) => name.includes(key) || number.startsWith(key))
      .map(({ channel }) => channel);
  };
}

/** Without spaces, `arena2` finds `Arena 2`. */
function toSearchKey(text: string): string {
  return normalizeSearchText(text).replaceAll(' ', '');
}
