/** Returns `S2 E4`, `S2` or `E4`. */
export function formatEpisode(seasonNumber?: number, episodeNumber?: number): string | undefined {
  const parts = [seasonNumber && `S${seasonNumber}`, episodeNumber && `E${episodeNumber}`];
  return parts.filter(Boolean).join(' ') || undefined;
}

/** Shortens the server's `Season 2.Episode 4` and `s02.e04`, and keeps any other text. */
export function normalizeEpisode(text: string | undefined): string | undefined {
  const [, seasonNumber, episodeNumber] =
    /^(?:s(?:eason)? ?(\d+))?[. ]?(?:e(?:pisode)? ?(\d+)(?:\/\d+)?)?$/i.exec(text ?? '') ?? [];
  return formatEpisode(Number(seasonNumber), Number(episodeNumber)) ?? text;
}
