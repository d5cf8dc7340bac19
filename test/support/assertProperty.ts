import fc from 'fast-check';

const SEED = 9981;

/** Checks `property` with a fixed seed, so that every run tests the same inputs. */
export function assertProperty<Inputs>(property: fc.IProperty<Inputs>, runCount = 300): void {
  fc.assert(property, { seed: SEED, numRuns: runCount });
}
