import { countNewerLines, filterLogLines, parseLogLine } from './logLine';

describe('parseLogLine', () => {
  it.each([
    ['4.x', '2027-01-11 20:36:41.207 mpegts: 586MHz - tuning on DVB-T2 #0'],
    ['3.4', 'Jan 11 20:36:41.207 mpegts: 586MHz - tuning on DVB-T2 #0'],
    ['3.2', 'Jan  1 20:36:41 mpegts: 586MHz - tuning on DVB-T2 #0'],
  ])('splits a %s line into time, subsystem and message', (_version, text) => {
    expect(parseLogLine(text, 1)).toMatchObject({
      time: '20:36:41',
      subsystem: 'mpegts',
      message: '586MHz - tuning on DVB-T2 #0',
    });
  });

  it('keeps a line without a timestamp and a subsystem whole', () => {
    const text = 'Restricted log mode (no administrator) at 20:36:41';

    expect(parseLogLine(text, 1)).toMatchObject({
      time: undefined,
      subsystem: undefined,
      message: text,
    });
  });

  it.each([
    ['subscription: No input source available for subscription "HTTP"', true],
    ['TS: Continuity counter error (total 14)', true],
    ['dvr: entry "Terror at Sea" scheduled', false],
  ])('infers from "%s" that isProblem is %s', (text, expected) => {
    expect(parseLogLine(text, 1).isProblem).toBe(expected);
  });
});

describe('filterLogLines', () => {
  const lines = ['dvr: "Über uns" scheduled', 'dvr: "C++" (HD) started', 'epgdb: stored'].map(
    parseLogLine,
  );

  it.each([
    ['', [0, 1, 2]],
    [' DVR ', [0, 1]],
    ['scheduled uber', [0]],
    ['c++" (', [1]],
    ['.*', []],
  ])('matches "%s" literally, word by word', (filterText, expectedIds) => {
    expect(filterLogLines(lines, filterText).map(line => line.id)).toEqual(expectedIds);
  });
});

describe('countNewerLines', () => {
  const lines = [3, 2, 1].map(id => parseLogLine('epgdb: stored', id));

  it('counts the lines above the newest shown line', () => {
    expect(countNewerLines(lines, lines.slice(2))).toBe(2);
  });

  it('counts every line when none is shown', () => {
    expect(countNewerLines(lines, [])).toBe(3);
  });
});
