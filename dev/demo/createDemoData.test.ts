import { addDays, getUnixTime } from 'date-fns';

import { createDemoData } from './createDemoData';

describe.each([
  ['at midnight', new Date(2027, 0, 11, 0, 0)],
  ['in the evening', new Date(2027, 0, 11, 20, 37)],
  ['before a change to summer time', new Date(2027, 2, 26, 23, 59)],
])('the demo data %s', (_name, now) => {
  const { events, recordings, images } = createDemoData(now);

  function countEventsAt(date: Date) {
    const seconds = getUnixTime(date);
    return events.filter(event => event.start <= seconds && seconds < event.stop).length;
  }

  it('has a programme on 22 channels, now and in 7 days', () => {
    expect([countEventsAt(now), countEventsAt(addDays(now, 7))]).toEqual([22, 22]);
  });

  it('has unique event ids', () => {
    expect(new Set(events.map(event => event.eventId)).size).toBe(events.length);
  });

  it('has 32 distinct recordings', () => {
    expect(new Set(recordings.map(recording => recording.uuid)).size).toBe(32);
  });

  it('references only artwork that it serves', () => {
    const imageUrls = Object.keys(images).map(imageId => `imagecache/${imageId}`);

    expect(events.filter(({ image }) => image && !imageUrls.includes(image))).toEqual([]);
  });
});
