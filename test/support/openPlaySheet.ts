import type { StandInChannel } from '@test/standInServer';
import { fireEvent, screen } from '@testing-library/react-native';
import escapeStringRegexp from 'escape-string-regexp';

/** Long-presses the row of `channel` in Channels. */
export async function openPlaySheet({ number, name }: StandInChannel): Promise<void> {
  const rowName = new RegExp(`^${number}\\s+${escapeStringRegexp(name)}`);
  fireEvent(await screen.findByRole('button', { name: rowName }), 'longPress');
  await screen.findByRole('button', { name: 'Watch here' });
}
