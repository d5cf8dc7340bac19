import type { StandInVersion } from '../types';
import { isAtLeast } from '../versions';

/** PCRE2, which 4.3 uses, cannot compile a longer pattern. */
const MAX_PCRE_PATTERN_LENGTH = 32_000;

/** With PCRE2 the server treats a match in which a later group takes part as no match. */
const MAX_PCRE_GROUP_COUNT = 9;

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
  if (isAtLeast(version, '4.3') && pattern.length > MAX_PCRE_PATTERN_LENGTH) {
    return () => false;
  }
  const source = isAtLeast(version, '4.3') ? pattern : translatePosixEscapes(pattern);
  try {
    const expression = new RegExp(removeStackedQuantifiers(source), 'i');
    const maxGroupCount = isAtLeast(version, '4.3') ? MAX_PCRE_GROUP_COUNT : Infinity;
    return text => {
      const match = text === undefined ? null : expression.exec(text);
      return match !== null && match.slice(maxGroupCount + 1).every(group => group === undefined);
    };
  } catch {
    return () => false;
  }
}

export function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}
