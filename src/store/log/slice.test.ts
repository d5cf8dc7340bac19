import { applyActions } from '@test/support/applyActions';

import { rootReducer, type RootState } from '../rootReducer';
import { settingsChanged } from '../settings/slice';
import { selectLogLines, selectShownLogLines, selectWithheldLineCount } from './selectors';
import { logPaused, logResumed, notificationsReceived } from './slice';

function receiveLines(...logLines: string[]) {
  return notificationsReceived({ mailboxId: 'mailbox', logLines, inputUpdates: [], logCap: 3 });
}

function listShownMessages(state: RootState) {
  return selectShownLogLines(state).map(line => line.message);
}

it('drops the oldest lines above logCap', () => {
  const state = applyActions(receiveLines('a', 'b'), receiveLines('c', 'd'));

  expect(listShownMessages(state)).toEqual(['d', 'c', 'b']);
});

it('keeps the newest lines of a batch that exceeds logCap', () => {
  const state = applyActions(receiveLines('a', 'b', 'c', 'd', 'e'));

  expect(listShownMessages(state)).toEqual(['e', 'd', 'c']);
});

it('gives identical lines different ids', () => {
  const state = applyActions(receiveLines('a', 'a'), receiveLines('a'));

  expect(selectLogLines(state).map(line => line.id)).toEqual([3, 2, 1]);
});

it('keeps the same array after an idle poll', () => {
  const state = applyActions(receiveLines('a'));

  expect(selectLogLines(rootReducer(state, receiveLines()))).toBe(selectLogLines(state));
});

it('keeps the shown lines during a pause, even when newer ones fill logCap', () => {
  const state = applyActions(receiveLines('a'), logPaused(), receiveLines('b', 'c', 'd'));

  expect(listShownMessages(state)).toEqual(['a']);
});

it('counts the lines that a pause withholds', () => {
  const state = applyActions(receiveLines('a'), logPaused(), receiveLines('b', 'c'));

  expect(selectWithheldLineCount(state)).toBe(2);
});

it('shows the lines that arrived during a pause on resume', () => {
  const state = applyActions(receiveLines('a'), logPaused(), receiveLines('b', 'c'), logResumed());

  expect(listShownMessages(state)).toEqual(['c', 'b', 'a']);
});

it('applies a lower logCap at once', () => {
  const state = applyActions(receiveLines('a', 'b', 'c'), settingsChanged({ logCap: 1 }));

  expect(listShownMessages(state)).toEqual(['c']);
});

it('applies a lower logCap to a paused log', () => {
  const state = applyActions(receiveLines('a', 'b'), logPaused(), settingsChanged({ logCap: 1 }));

  expect(listShownMessages(state)).toEqual(['b']);
});
