import { buildEvent, buildRecording } from '@test/support/modelBuilders';

import { findFreeAiring, findOverlaps } from './recordingOverlap';

const NO_PADDING = { startEarlyMinutes: 0, endLateMinutes: 0 };
const event = buildEvent({ start: 3600, stop: 7200, episode: 'S1 E1' });

function buildSchedule(recordingOverrides = {}, defaultPadding = NO_PADDING) {
  const recording = buildRecording({ channelUuid: 'other', ...recordingOverrides });
  return { upcomingRecordings: [recording], defaultPadding };
}

describe('findOverlaps', () => {
  it('finds a recording that shares part of the time', () => {
    const schedule = buildSchedule({ start: 7000, stop: 9000 });

    expect(findOverlaps(event, schedule)).toEqual(schedule.upcomingRecordings);
  });

  it('ignores the warm-up time of a recording that follows directly', () => {
    const paddedRange = { start: 7170, stop: 9000 };

    expect(findOverlaps(event, buildSchedule({ start: 7200, stop: 9000, paddedRange }))).toEqual(
      [],
    );
  });

  it('includes the padding of the existing recording', () => {
    const padding = { startEarlyMinutes: 0, endLateMinutes: 5 };

    expect(findOverlaps(event, buildSchedule({ start: 0, stop: 3600, padding }))).toHaveLength(1);
  });

  it('includes the padding that the new recording would get', () => {
    const defaultPadding = { startEarlyMinutes: 2, endLateMinutes: 0 };
    const schedule = buildSchedule({ start: 0, stop: 3600 }, defaultPadding);

    expect(findOverlaps(event, schedule)).toHaveLength(1);
  });

  it('omits the recording of the event itself', () => {
    expect(findOverlaps(event, buildSchedule(event))).toEqual([]);
  });
});

describe('findFreeAiring', () => {
  const firstAiring = buildEvent({ eventId: 2, start: 10_000, stop: 13_600 });
  const secondAiring = buildEvent({ eventId: 3, start: 20_000, stop: 23_600 });

  it('skips an airing that also overlaps a recording', () => {
    const schedule = buildSchedule({ start: 11_000, stop: 12_000 });

    expect(findFreeAiring(event, [firstAiring, secondAiring], schedule)).toBe(secondAiring);
  });

  it('skips an airing that is already scheduled', () => {
    const schedule = buildSchedule(firstAiring);

    expect(findFreeAiring(event, [firstAiring, secondAiring], schedule)).toBe(secondAiring);
  });

  it('suggests no other episode', () => {
    const airings = [{ ...firstAiring, episode: 'S1 E2' }];

    expect(findFreeAiring(event, airings, buildSchedule())).toBeUndefined();
  });
});
