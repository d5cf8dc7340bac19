import type { MediaCentreInfo, MediaCentreLogin } from '@/models/mediaCentre';

/** Every method rejects with a `MediaCentreError`. */
export interface MediaCentreClient {
  getInfo(login: MediaCentreLogin): Promise<MediaCentreInfo>;
  /** Resolves only when the media centre confirms that it is playing `url`. */
  playStream(login: MediaCentreLogin, url: string): Promise<void>;
}
