import type { ExternalPlayer, ExternalStream } from './ExternalPlayers';

/** Detects and launches one player app on one platform. */
export interface PlayerLauncher extends ExternalPlayer {
  isInstalled(): Promise<boolean>;
  launch(stream: ExternalStream): Promise<unknown>;
}
