import type { CastService } from './cast/CastService';
import type { Database } from './database';
import type { ExternalPlayers } from './externalPlayers/ExternalPlayers';
import type { InspectLogo } from './logos/LogoInspector';
import type { MediaCentreClient } from './mediaCentre/MediaCentreClient';
import type { SecretStore } from './secrets/SecretStore';
import type { ConnectTvServer } from './tvheadend/TvServerClient';
import type { VideoEngines } from './videoEngines/VideoEngine';

/** All of the app's I/O. An entry point builds it and passes it to `App`. */
export interface AppServices {
  database: Database;
  secrets: SecretStore;
  connectTvServer: ConnectTvServer;
  inspectLogo: InspectLogo;
  videoEngines: VideoEngines;
  externalPlayers: ExternalPlayers;
  mediaCentreClient: MediaCentreClient;
  /** Without it, the app shows no cast control. */
  cast?: CastService;
  createUuid(): string;
  /** Receives errors that have no expected cause. */
  reportError(error: unknown): void;
}
