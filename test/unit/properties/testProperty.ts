import * as fc from 'fast-check';

/** Fixed, so that every run tests the same inputs. Set `PROPERTY_SEED` to explore others. */
const SEED = Number(process.env.PROPERTY_SEED ?? 20270301);
const RUN_COUNT = 1000;

/** Leaves fast-check the time to shrink a failure. */
const TIMEOUT_MS = 180_000;

/** Defines a test that calls the async `checkInput` with `RUN_COUNT` values of `arbitrary`. */
export function testProperty(name, arbitrary, checkInput) {
  const property = fc.asyncProperty(arbitrary, checkInput);
  test(name, () => fc.assert(property, { seed: SEED, numRuns: RUN_COUNT }), TIMEOUT_MS);
}
