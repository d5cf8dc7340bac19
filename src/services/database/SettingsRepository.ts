import {
  DEFAULT_SERVER_PREFERENCES,
  DEFAULT_SETTINGS,
  type ServerPreferences,
  type Settings,
} from '@/models/settings';

import type { SqlDatabase } from './SqlDatabase';

export class SettingsRepository {
  constructor(private readonly database: SqlDatabase) {}

  async getSettings(): Promise<Settings> {
    const [settings] = await this.database.queryDocuments<Settings>('SELECT data FROM settings');
    return { ...DEFAULT_SETTINGS, ...settings };
  }

  saveSettings(settings: Settings): Promise<void> {
    return this.database.execute('REPLACE INTO settings (id, data) VALUES (1, ?)', [
      JSON.stringify(settings),
    ]);
  }

  async getServerPreferences(serverId: string): Promise<ServerPreferences> {
    const [preferences] = await this.database.queryDocuments<ServerPreferences>(
      'SELECT data FROM server_preferences WHERE server_id = ?',
      [serverId],
    );
    return { ...DEFAULT_SERVER_PREFERENCES, ...preferences };
  }

  saveServerPreferences(serverId: string, preferences: ServerPreferences): Promise<void> {
    return this.database.execute(
      'REPLACE INTO server_preferences (server_id, data) VALUES (?, ?)',
      [serverId, JSON.stringify(preferences)],
    );
  }
}
