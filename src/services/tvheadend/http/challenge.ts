/** Strongest first. */
const DIGEST_ALGORITHMS = ['SHA-512-256', 'SHA-256', 'MD5'] as const;

type DigestAlgorithm = (typeof DIGEST_ALGORITHMS)[number];

export interface DigestChallenge {
  scheme: 'digest';
  algorithm: DigestAlgorithm;
  realm: string;
  nonce: string;
  opaque?: string;
}

export type Challenge = DigestChallenge | { scheme: 'basic' };

interface RawChallenge {
  scheme: string;
  parameters: Map<string, string>;
}

/** Matches a scheme name, or a parameter with a quoted or a bare value. */
const ELEMENT_PATTERN = /([\w-]+)(?:\s*=\s*(?:"((?:[^"\\]|\\.)*)"|([^\s,]*)))?/g;

/**
 * Returns the strongest supported challenge of a `WWW-Authenticate` header. HTTP stacks join
 * repeated headers with a comma. Basic is never chosen when the header also offers Digest.
 */
export function parseChallenge(header: string): Challenge | undefined {
  const challenges = splitChallenges(header);
  const digestChallenges = challenges.filter(({ scheme }) => scheme === 'digest');
  if (digestChallenges.length > 0) {
    return selectDigestChallenge(digestChallenges);
  }
  return challenges.some(({ scheme }) => scheme === 'basic') ? { scheme: 'basic' } : undefined;
}

function splitChallenges(header: string): RawChallenge[] {
  const challenges: RawChallenge[] = [];
  for (const [, name = '', quotedValue, bareValue] of header.matchAll(ELEMENT_PATTERN)) {
    const value = quotedValue?.replace(/\\(.)/g, '$1') ?? bareValue;
    if (value === undefined) {
      challenges.push({ scheme: name.toLowerCase(), parameters: new Map() });
    } else {
      challenges.at(-1)?.parameters.set(name.toLowerCase(), value);
    }
  }
  return challenges;
}

function selectDigestChallenge(challenges: RawChallenge[]): DigestChallenge | undefined {
  for (const algorithm of DIGEST_ALGORITHMS) {
    for (const { parameters } of challenges) {
      const nonce = parameters.get('nonce');
      if (nonce && (parameters.get('algorithm') ?? 'MD5').toUpperCase() === algorithm) {
        const realm = parameters.get('realm') ?? '';
        return { scheme: 'digest', algorithm, realm, nonce, opaque: parameters.get('opaque') };
      }
    }
  }
  return undefined;
}
