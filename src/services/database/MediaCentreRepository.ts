import type { MediaCentre } from '@/models/mediaCentre';

import type { SqlDatabase } from './SqlDatabase';

export class MediaCentreRepository {
  constructor(private readonly database: SqlDatabase) {}

  getAll(): Promise<MediaCentre[]> {
    return this.database.queryDocuments('SELECT data FROM media_centres ORDER BY rowid');
  }

  save(mediaCentre: MediaCentre): Promise<void> {
    return this.database.execute(
      `INSERT INTO media_centres (id, data) VALUES (?, ?)
       ON CONFLICT DO UPDATE SET data = excluded.data`,
      [mediaCentre.id, JSON.stringify(mediaCentre)],
    );
  }

  delete(id: string): Promise<void> {
    return this.database.execute('DELETE FROM media_centres WHERE id = ?', [id]);
  }
}
