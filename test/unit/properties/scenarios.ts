import * as fc from 'fast-check';

import { WRITE_FAULTS } from '@/test/fakes/storage';

import { ACTIONS, RECORD_IDS } from './actions';

const TIME_ZONES = ['Pacific/Kiritimati', 'Asia/Kathmandu', 'Europe/London', 'Pacific/Pago_Pago'];

const callArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  id: fc.constantFrom(...RECORD_IDS),
  linkId: fc.constantFrom(...RECORD_IDS),
  text: fc.nat(9999).map((number) => `Text ${number}`),
  dayOffset: fc.nat(2),
});

/** Overlapping draft saves are left out: by design, one that is superseded is never written. */
const overlappingCallsArbitrary = fc
  .array(callArbitrary, { minLength: 1, maxLength: 3 })
  .filter((calls) => calls.filter(({ actionName }) => actionName === 'saveDraft').length < 2);

const clockChangeArbitrary = fc.record({
  hours: fc.constantFrom(0, 13, 72, 31 * 24, -30),
  timeZone: fc.constantFrom(...TIME_ZONES),
});

/** A step may change the clock and inject a fault, and then makes all of its calls at once. */
function createStepArbitrary(calls, maxSuccessCount) {
  const fault = fc.record({
    kind: fc.constantFrom(...WRITE_FAULTS),
    successCount: fc.nat(maxSuccessCount),
  });
  return fc.record({
    clockChange: fc.option(clockChangeArbitrary, { freq: 2 }),
    fault: fc.option(fault, { freq: 2 }),
    writeDelayMs: fc.integer({ min: 1, max: 2000 }),
    calls,
  });
}

/** An import or a Delete all data takes up to 20 writes, and any of them may fail. */
function createBulkStepArbitrary(actionName) {
  return createStepArbitrary(fc.constant([{ actionName }]), 20);
}

/** The steps between one launch and the next. An import succeeds only after a Delete all data. */
const sessionArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.array(createStepArbitrary(overlappingCallsArbitrary, 3), {
      minLength: 1,
      maxLength: 8,
    }),
  },
  {
    weight: 1,
    arbitrary: fc.tuple(
      createBulkStepArbitrary('deleteAll'),
      createBulkStepArbitrary('importFile'),
    ),
  },
);

export const scenarioArbitrary = fc.array(sessionArbitrary, { minLength: 1, maxLength: 6 });
