import { fireEvent, screen } from '@testing-library/react-native';
import escapeStringRegexp from 'escape-string-regexp';

import { openTab, typeText } from './renderApp';

export async function searchFor(text: string): Promise<void> {
  await openTab('Search');
  await typeText('Search programmes', text);
}

/** Finds the first event named `title` through Search, and opens its Event detail. */
export async function openSearchResult(title: string): Promise<void> {
  await searchFor(title);
  await screen.findByText(/^\d+ results?/);
  const [firstRow] = await screen.findAllByRole('button', {
    name: new RegExp(`^${escapeStringRegexp(title)} · `, 'i'),
  });
  fireEvent.press(firstRow!);
  await screen.findByRole('heading', { name: 'Other airings' });
}
