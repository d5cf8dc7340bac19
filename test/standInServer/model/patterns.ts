import type { StandInVersion } from '../types';
import { isAtLeast } from '../versions';

/** POSIX patterns have no `\x` and `\d` escapes, and read `\<` and `\>` as word boundaries. */
function translatePosixEscapes(pattern: string): string {
  return pattern.replace(/\\(.)/g, (escape, character: string) => {
    if ('<>'.includes(character)) {
      return '\\b';
    }
    return 'xd'.includes(character) ? character : escape;
  });
}

/** The server accepts stacked quantifiers, as in `C++`, which JavaScript rejects. */
function removeStackedQuantifiers(pattern: string): string {
  return pattern.replace(/(?<!\\)([+*?])\+/g, '$1');
}

/** Compiles a case-insensitive pattern as the server does. An invalid one matches nothing. */
export function compilePattern(
  version: StandInVersion,
  pattern: string,
): (text: string | undefined) => boolean {
  const source = isAtLeast(version, '4.3') ? pattern : translatePosixEscapes(pattern);
  try {
    const expression = new RegExp(removeStackedQuantifiers(source), 'i');
    return text => text !== undefined && expression.test(text);
  } catch {
    return () => false;
  }
}

export function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}
