import { z } from 'zod';

import { MAX_ROW_COUNT } from '@/configs/network';

import { optionalNumber, optionalText, parseRows } from './responses';

const rowSchema = z.object({ id: z.number(), size: optionalNumber, title: optionalText });

function parseEntries(entries: unknown[]): unknown[] {
  return parseRows(JSON.stringify({ entries }), rowSchema);
}

describe('parseRows', () => {
  it('drops a malformed row and keeps the others', () => {
    expect(parseEntries([{ id: 1 }, { id: 'two' }, null, { id: 3 }])).toEqual([
      { id: 1 },
      { id: 3 },
    ]);
  });

  it('keeps a row whose optional field has the wrong type', () => {
    expect(parseEntries([{ id: 1, size: 'large' }])).toEqual([{ id: 1 }]);
  });

  it('replaces an escaped control character and keeps a line break', () => {
    expect(parseEntries([{ id: 1, title: 'a\u0019b\nc' }])).toEqual([{ id: 1, title: 'a b\nc' }]);
  });

  it.each(['<html></html>', '{"entries":[{"id":', '{}', ''])('refuses the body "%s"', body => {
    expect(() => parseRows(body, rowSchema)).toThrow(
      expect.objectContaining({ kind: 'invalidResponse' }),
    );
  });

  it('refuses more than MAX_ROW_COUNT rows instead of truncating them', () => {
    const entries = Array(MAX_ROW_COUNT + 1).fill({ id: 1 });

    expect(() => parseEntries(entries)).toThrow(expect.objectContaining({ kind: 'tooLarge' }));
  });
});
