import type { ImageSource } from 'expo-image';
import { useMemo, useState } from 'react';

import { selectActiveServerId } from '@/store/servers/selectors';

import { useRuntime } from './useRuntime';
import { useAppSelector } from './useStore';

/** The first failure can be an expired nonce. The second is final until the next connection. */
const MAX_ATTEMPT_COUNT = 2;

interface ServerImage {
  /** Undefined when there is no URL or the image cannot be loaded. */
  source: ImageSource | undefined;
  /** Changes when the image view must load `source` again. */
  attemptKey: string;
  handleError(): void;
}

/** Authorizes an image on the active server. An image on another host gets no header. */
export function useServerImage(url: string | undefined): ServerImage {
  const { activeClient } = useRuntime();
  const serverId = useAppSelector(selectActiveServerId);
  const connectionCount = useAppSelector(state => state.connection.connectionCount);
  // Keyed, because a list recycles this component for other URLs.
  const failureKey = `${connectionCount} ${url}`;
  const [failures, setFailures] = useState({ key: failureKey, count: 0 });
  const failureCount = failures.key === failureKey ? failures.count : 0;

  const source = useMemo(() => {
    if (!url || failureCount >= MAX_ATTEMPT_COUNT) {
      return undefined;
    }
    const headers = connectionCount > 0 ? activeClient.current?.images.getHeaders(url) : undefined;
    return {
      uri: url,
      headers: headers?.Authorization ? headers : undefined,
      cacheKey: `${serverId} ${url}`,
    };
  }, [activeClient, connectionCount, failureCount, serverId, url]);

  function handleError(): void {
    const client = activeClient.current;
    if (!client || !source?.headers || failureCount > 0) {
      setFailures({ key: failureKey, count: MAX_ATTEMPT_COUNT });
      return;
    }
    client.images.renewAuthorization().then(
      () => setFailures({ key: failureKey, count: 1 }),
      () => setFailures({ key: failureKey, count: MAX_ATTEMPT_COUNT }),
    );
  }

  return { source, attemptKey: `${failureCount} ${url}`, handleError };
}
