import { issueTicket } from '../auth/tickets';
import { simulateCrash } from '../http/crash';
import { requireValue, type Call } from '../http/route';
import { sendChannelStream } from '../media/liveStream';
import { sendPlaylist } from '../media/playlist';
import { sendRecordingFile } from '../media/recordingFile';
import { getEnabledChannels } from '../model/channels';
import type { StandInChannel } from '../types';
import { findRecording } from './dvrOperations';

function requireChannel({ context, params }: Call): StandInChannel {
  const channels = getEnabledChannels(context);
  const channel = params.name
    ? channels.find(({ name }) => name === params.name)
    : context.legacyIds.channels.findItem(channels, params.id);
  return requireValue(channel, 400);
}

export function streamChannel(call: Call): void {
  const { context, params, response, version } = call;
  const channel = requireChannel(call);
  if (params.mux === 'pass' && context.settings.hasNoFreeTuner && version !== '3.4') {
    simulateCrash(response);
  } else if (params.mux === 'mpegts') {
    response.destroy();
  } else {
    const contentType = params.mux === 'pass' ? 'video/x-mpegts' : 'video/x-matroska';
    sendChannelStream(call, channel, { contentType });
  }
}

export function streamRecording(call: Call): Promise<void> {
  return sendRecordingFile(call, requireValue(findRecording(call, call.params.id), 404));
}

/** The URL omits the web root, as it does on the real server. */
function sendTicketPlaylist(call: Call, tags: string[], path: string): void {
  sendPlaylist(call, tags, `${path}?ticket=${issueTicket(call, path)}`);
}

export function sendChannelPlaylist(call: Call): void {
  const tags = [`#EXTINF:-1,${requireChannel(call).name}`];
  sendTicketPlaylist(call, tags, `/stream/channelid/${call.params.id}`);
}

export function sendRecordingPlaylist(call: Call): void {
  const { title, start, stop } = requireValue(findRecording(call, call.params.id), 400);
  const tags = [
    `#EXTINF:${stop - start},${title}`,
    `#EXT-X-TARGETDURATION:${stop - start}`,
    '#EXT-X-STREAM-INF:PROGRAM-ID=1,BANDWIDTH=1',
  ];
  sendTicketPlaylist(call, tags, `/dvrfile/${call.params.id}`);
}
