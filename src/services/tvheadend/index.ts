import type { AxiosInstance } from 'axios';

import { connectTvServer } from './connectTvServer';
import type { ConnectTvServer } from './TvServerClient';

/** `http` decides the transport. It needs no base URL, timeout or credentials. */
export function createTvServerConnector(http: AxiosInstance): ConnectTvServer {
  return (login, signal) => connectTvServer(http, login, signal);
}
