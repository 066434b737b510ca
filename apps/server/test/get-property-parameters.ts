import { crc32 } from 'node:zlib';

/**
 * Returns fast-check's parameters, with a fixed seed for each `propertyName`.
 * PROPERTY_SEED and PROPERTY_RUN_FACTOR turn a test into a longer search for defects.
 */
export function getPropertyParameters(runCount, propertyName) {
  const { PROPERTY_SEED = 1, PROPERTY_RUN_FACTOR = 1 } = process.env;
  return { seed: crc32(propertyName, Number(PROPERTY_SEED)), numRuns: runCount * Number(PROPERTY_RUN_FACTOR) };
}
