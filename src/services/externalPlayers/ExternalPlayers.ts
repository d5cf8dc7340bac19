export interface ExternalPlayer {
  id: string;
  name: string;
}

export interface ExternalStream {
  url: string;
  title: string;
}

/** The other apps on the device that can receive a stream URL. */
export interface ExternalPlayers {
  getInstalledPlayers(): Promise<ExternalPlayer[]>;
  /** Resolves once the player has launched. The error of a failed launch omits the URL. */
  openStream(playerId: string, stream: ExternalStream): Promise<void>;
  /** Opens the system share sheet. Resolves with false when the user dismisses it on iOS. */
  shareStream(stream: ExternalStream): Promise<boolean>;
}
