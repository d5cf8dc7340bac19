import { applyActions } from '@test/support/applyActions';

import type { TunerInput } from '@/models/serverStatus';

import { notificationsReceived } from '../log/slice';
import { selectActivity, selectAreInputsCurrent } from './selectors';
import { activityReceived } from './slice';

const IDLE_INPUT = { id: 'idle', name: 'DVB-C #2' };
const FIRST_INPUT = { id: 'first', name: 'DVB-T #0', streamName: '506MHz', bitsPerSecond: 0 };
const SECOND_INPUT = { ...FIRST_INPUT, id: 'second' };

function receiveInputs(inputs: TunerInput[] | undefined) {
  return activityReceived({ inputs, subscriptions: [], fetchTime: 0 });
}

function receiveUpdates(inputUpdates: TunerInput[]) {
  return notificationsReceived({ mailboxId: 'mailbox', logLines: [], inputUpdates, logCap: 500 });
}

it('keeps an input update through an activity poll that omits the inputs', () => {
  const update = { ...FIRST_INPUT, bitsPerSecond: 7_800_000 };

  const state = applyActions(
    receiveInputs([FIRST_INPUT, IDLE_INPUT]),
    receiveUpdates([update]),
    receiveInputs(undefined),
  );

  expect(selectActivity(state)?.inputs).toEqual([update, IDLE_INPUT]);
});

describe('selectAreInputsCurrent', () => {
  it.each([
    [true, 'every tuned input is updated', [FIRST_INPUT, IDLE_INPUT], [FIRST_INPUT, FIRST_INPUT]],
    [false, 'a tuner has stopped', [FIRST_INPUT, SECOND_INPUT], [FIRST_INPUT]],
    [false, 'a tuner has started', [FIRST_INPUT], [FIRST_INPUT, SECOND_INPUT]],
    [false, 'a tuner has changed its mux', [FIRST_INPUT], [SECOND_INPUT]],
    [false, 'every tuner is idle', [IDLE_INPUT], []],
  ])('is %s when %s', (expected, _condition, inputs, updates) => {
    const state = applyActions(receiveInputs(inputs), receiveUpdates(updates));

    expect(selectAreInputsCurrent(state)).toBe(expected);
  });

  it('needs new updates after each activity poll', () => {
    const state = applyActions(
      receiveInputs([FIRST_INPUT]),
      receiveUpdates([FIRST_INPUT]),
      receiveInputs(undefined),
    );

    expect(selectAreInputsCurrent(state)).toBe(false);
  });
});
