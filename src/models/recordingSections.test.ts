import { buildRecording } from '@test/support/modelBuilders';

import { groupByDay, groupBySeries, splitIntoSegments } from './recordingSections';

function getLocalTime(day: number, hour: number) {
  return new Date(2027, 0, day, hour).getTime() / 1000;
}

describe('splitIntoSegments', () => {
  it('sorts upcoming recordings soonest first', () => {
    const later = buildRecording({ status: 'scheduled', start: 200 });
    const sooner = buildRecording({ status: 'recording', start: 100 });

    expect(splitIntoSegments([later, sooner]).upcoming).toEqual([sooner, later]);
  });

  it('sorts finished recordings newest first', () => {
    const older = buildRecording({ start: 100 });
    const newer = buildRecording({ start: 200 });

    expect(splitIntoSegments([older, newer]).finished).toEqual([newer, older]);
  });

  it('counts a missed recording as failed', () => {
    expect(splitIntoSegments([buildRecording({ status: 'missed' })]).failed).toHaveLength(1);
  });
});

describe('groupByDay', () => {
  it('starts a section at local midnight', () => {
    const starts = [getLocalTime(11, 23), getLocalTime(11, 0), getLocalTime(10, 23)];

    const items = groupByDay(starts.map(start => buildRecording({ start })));

    expect(items.map(item => item.kind)).toEqual([
      'dayHeading',
      'recording',
      'recording',
      'dayHeading',
      'recording',
    ]);
  });

  it('puts a running recording first, under its own heading', () => {
    const running = buildRecording({ status: 'recording' });

    const items = groupByDay([buildRecording({ status: 'scheduled' }), running]);

    expect(items.slice(0, 2)).toMatchObject([{ kind: 'runningHeading' }, { recording: running }]);
  });
});

describe('groupBySeries', () => {
  const episodes = [buildRecording({ title: 'Quiz' }), buildRecording({ title: 'QUIZ ' })];

  it('collapses the recordings of one title, in any case, into one row', () => {
    expect(groupBySeries(episodes, [])).toMatchObject([{ kind: 'series', recordings: episodes }]);
  });

  it('lists the episodes of an expanded series below it', () => {
    const expandedKeys = groupBySeries(episodes, []).map(item => item.key);

    const [, ...rows] = groupBySeries(episodes, expandedKeys);

    expect(rows).toMatchObject(episodes.map(recording => ({ recording })));
  });

  it('sorts single recordings among the series by title', () => {
    const items = groupBySeries([...episodes, buildRecording({ title: 'Élan' })], []);

    expect(items.map(item => item.kind)).toEqual(['recording', 'series']);
  });
});
