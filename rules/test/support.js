import fc from 'fast-check';

/** Seeded, so that a failure repeats. */
export const holdsFor = (...args) => fc.assert(fc.property(...args), { seed: 2027, numRuns: 200 });
