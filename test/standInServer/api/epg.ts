import { getServerSeconds } from '../context';
import { type Call } from '../http/route';
import { selectChannels } from '../model/channels';
import { Guide } from '../model/guide';
import { compilePattern } from '../model/patterns';
import type { GuideQuery, StandInProgramme } from '../types';
import { isAtLeast } from '../versions';
import { formatEvents } from './eventRows';
import { filterRows, parseFilters, selectPage, sortRows, type GridFilter } from './grid';

const GENRE_GROUP_SIZE = 16;

export function getGenreGroup(genre: number): number {
  return Math.floor(genre / GENRE_GROUP_SIZE);
}

function isChannelNameFilter({ field }: GridFilter): boolean {
  return field === 'channelName';
}

function isMinStopFilter({ field, comparison }: GridFilter): boolean {
  return field === 'stop' && comparison === 'gt';
}

function isMaxStartFilter({ field, comparison }: GridFilter): boolean {
  return field === 'start' && comparison === 'lt';
}

function isQueryFilter(filter: GridFilter): boolean {
  return isChannelNameFilter(filter) || isMinStopFilter(filter) || isMaxStartFilter(filter);
}

function compileProgrammeFilter({ version, params }: Call): GuideQuery['matchProgramme'] {
  const contentType = Number(params.contentType);
  if (!params.title && !contentType) {
    return undefined;
  }
  const matchText = compilePattern(version, params.title ?? '');
  const getTexts = ({ title, subtitle, summary, description }: StandInProgramme) =>
    params.fulltext === '1' ? [title, subtitle, summary, description] : [title];
  const hasGenre = ({ genres = [] }: StandInProgramme): boolean =>
    !contentType || genres.some(genre => getGenreGroup(genre) === getGenreGroup(contentType));
  return programme => hasGenre(programme) && getTexts(programme).some(matchText);
}

function parseGuideQuery(call: Call, filters: GridFilter[]): GuideQuery {
  const { context, version, params } = call;
  const matchChannelName = compilePattern(
    version,
    String(filters.find(isChannelNameFilter)?.value ?? ''),
  );
  const maxStart = Number(filters.find(isMaxStartFilter)?.value ?? Infinity);
  const isNowMode = params.mode === 'now' && isAtLeast(version, '4.2');
  return {
    channelUuids: selectChannels(context, params.channel, params.channelTag)
      .filter(channel => matchChannelName(channel.name))
      .map(channel => channel.uuid),
    minStop: Number(filters.find(isMinStopFilter)?.value ?? 0),
    maxStart: isNowMode ? Math.min(maxStart, getServerSeconds(context)) : maxStart,
    matchProgramme: compileProgrammeFilter(call),
  };
}

export function getEventGrid(call: Call): object {
  const { context, version, params } = call;
  const guide = new Guide(context);
  const filters = parseFilters(params);
  const eventIds = guide.findEventIds(parseGuideQuery(call, filters));
  const rowFilters = filters.filter(filter => !isQueryFilter(filter));
  const isSortedByStart = (params.sort ?? 'start') === 'start' && params.dir !== 'DESC';
  if (rowFilters.length === 0 && isSortedByStart) {
    // Formatting only the page keeps queries on a large guide fast.
    const events = guide.getEvents(selectPage(eventIds, params));
    return { totalCount: eventIds.length, entries: formatEvents(call, guide, events) };
  }
  const allRows = formatEvents(call, guide, guide.getEvents(eventIds));
  const rows = sortRows(filterRows(version, allRows, rowFilters), params);
  return { totalCount: rows.length, entries: selectPage(rows, params) };
}
