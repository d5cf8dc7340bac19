/** DVB content codes of ETSI EN 300 468. */
export const GENRE_CODES = {
  drama: 16,
  news: 32,
  show: 48,
  sport: 64,
  children: 80,
  music: 96,
  arts: 112,
  society: 128,
  science: 144,
  leisure: 160,
};

export interface DemoProgramme {
  title: string;
  genre?: keyof typeof GENRE_CODES;
  subtitle?: string;
  description?: string;
  /** A file name in media/artwork/. */
  artwork?: string;
  /** A series advances by one episode a day. */
  series?: { seasonNumber: number; episodeTitles: string[] };
  copyrightYear?: number;
  ageRating?: number;
  /** 0 to 100. */
  starRating?: number;
  /** Airs the episode of the previous day. */
  isRepeat?: boolean;
}
