import type { DemoProgramme } from './types';

export const NEWS = {
  morningBriefing: {
    title: 'Morning Briefing',
    genre: 'news',
    description: 'The stories that will shape the day, with travel and weather every half hour.',
    subtitle: 'News, travel and sport',
  },
  newsroomLive: {
    title: 'Newsroom Live',
    genre: 'news',
    description:
      'Breaking stories as they happen, with reports from correspondents at home and abroad.',
    artwork: 'newsroom.jpg',
  },
  lunchtimeNews: {
    title: 'Lunchtime News',
    genre: 'news',
    description: 'National and international news, followed by the news where you are.',
  },
  business: {
    title: 'Business Today',
    genre: 'news',
    description: 'The markets, the companies and what it all means for household budgets.',
  },
  worldTonight: {
    title: 'The World Tonight',
    genre: 'news',
    description: 'Analysis of international affairs from correspondents on five continents.',
  },
  weather: {
    title: 'Weather',
    genre: 'news',
    description: 'The forecast for tonight and the five days ahead.',
  },
  eveningNews: {
    title: 'Evening News',
    genre: 'news',
    description: 'The day’s national and international news, with Helen Marsh.',
    subtitle: 'The day’s main stories',
  },
  papers: {
    title: 'The Papers',
    genre: 'news',
    description: 'Two journalists take a first look at what the morning editions are leading on.',
    subtitle: 'Tomorrow’s front pages',
  },
  overnight: {
    title: 'Overnight',
    genre: 'news',
    description: 'Headlines on the hour and the best of the day’s reporting.',
  },
  chamber: {
    title: 'The Chamber',
    genre: 'society',
    description: 'Uninterrupted coverage of the day’s debates and questions to ministers.',
  },
  committee: {
    title: 'Select Committee on Transport, Infrastructure and Regional Development',
    genre: 'society',
    description: 'Members take evidence on the future of rural bus and rail services.',
  },
} satisfies Record<string, DemoProgramme>;
