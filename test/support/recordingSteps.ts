import { openTab, press } from './renderApp';

/** `segment` includes its count, such as `Upcoming 1`, so this also waits for that count. */
export async function openSegment(segment: string): Promise<void> {
  await openTab('Recordings');
  await openTab(segment);
}

export async function chooseFromMenu(title: string, option: string): Promise<void> {
  await press(`More options for ${title}`);
  await press(option);
}

/** Opens Event detail through Channels and Channel detail. */
export async function openEvent(channelName: string, title: string): Promise<void> {
  await press(new RegExp(`^\\d+\\s+${channelName}`));
  await press(new RegExp(`^\\d\\d:\\d\\d · ${title}`));
}
