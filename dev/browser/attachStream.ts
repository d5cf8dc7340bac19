import mpegts from 'mpegts.js';

import type { VideoFailureCause, VideoSource } from '@/models/video';

mpegts.LoggingControl.enableAll = false;

/**
 * Plays MPEG-TS through mpegts.js. The video element decodes any other container itself.
 * Returns a function that releases the stream.
 */
export function attachStream(
  video: HTMLVideoElement,
  { url, isLive }: VideoSource,
  onError: (cause: VideoFailureCause) => void,
): () => void {
  let transportStreamPlayer: mpegts.Player | undefined = mpegts.createPlayer(
    { type: 'mpegts', url, isLive },
    { enableStashBuffer: !isLive, lazyLoad: false },
  );

  function destroyTransportStreamPlayer(): void {
    transportStreamPlayer?.destroy();
    transportStreamPlayer = undefined;
  }

  transportStreamPlayer.on(mpegts.Events.ERROR, (errorType: string, errorDetail: string) => {
    if (errorDetail === mpegts.ErrorDetails.MEDIA_FORMAT_UNSUPPORTED) {
      destroyTransportStreamPlayer();
      video.src = url;
    } else {
      onError(errorType === mpegts.ErrorTypes.NETWORK_ERROR ? 'connection' : 'format');
    }
  });
  transportStreamPlayer.attachMediaElement(video);
  transportStreamPlayer.load();

  return () => {
    destroyTransportStreamPlayer();
    video.removeAttribute('src');
    video.load();
  };
}
