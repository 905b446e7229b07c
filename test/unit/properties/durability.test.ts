import { getProgramState } from '@/domain/program';
import { ValidationError } from '@/domain/validation';
import { getRecords } from '@/stores/records';
import { StorageError } from '@/test/fakes/storage';

import { ACTIONS, INITIAL_DATASET } from './actions';
import {
  countOpenPrograms,
  hasLinkTo,
  listDanglingLinks,
  projectState,
  StorageModel,
} from './model';
import { scenarioArbitrary } from './scenarios';
import { testProperty } from './testProperty';
import {
  getDataset,
  getLatestProgram,
  getToday,
  launchApp,
  listLoadProblems,
  relaunchApp,
  waitUntilIdle,
} from '../support/app';

/** A generated call may name a record that is missing, or wait behind a Delete all data. */
const PRECONDITION_MESSAGE = /does not exist|Expected the record with id|not writable/;

function readProgramContext() {
  const program = getLatestProgram();
  return {
    programIndex: getRecords('programs').length - 1,
    programState: program && getProgramState(program, getToday()),
    isProgramLinked: hasLinkTo(getDataset(), program?.id),
  };
}

/** Starts all `calls` at once, and updates `model` in the order in which they settle. */
async function runCalls(calls, model) {
  const callContext = { programId: getLatestProgram()?.id ?? 'missing', today: getToday() };
  let programContext = readProgramContext();

  async function runCall({ actionName, ...parameters }) {
    const action = ACTIONS[actionName];
    const input = { ...parameters, ...callContext };
    try {
      await action.runAction(input);
      model.applyAllEffects(action.listEffects({ ...input, ...programContext }));
    } catch (error) {
      if (error instanceof StorageError) {
        model.applyAnyPrefix(action.listEffects({ ...input, ...programContext }));
      } else if (!(error instanceof ValidationError || PRECONDITION_MESSAGE.test(error.message))) {
        throw error;
      }
    }
    programContext = readProgramContext();
  }
  await Promise.all([...calls.map(runCall), waitUntilIdle()]);
}

async function runSession(steps, { appEvents, clock, storage }, model) {
  for (const { clockChange, fault, writeDelayMs, calls } of steps) {
    if (storage.hasCrashed) return;
    storage.writeDelayMs = writeDelayMs;
    if (fault) storage.injectWriteFault(fault.kind, fault.successCount);
    if (clockChange) {
      clock.advanceMinutes(clockChange.hours * 60);
      clock.setTimeZone(clockChange.timeZone);
      appEvents.emitForeground();
    }
    await runCalls(calls, model);
  }
}

async function checkScenario(sessions) {
  const services = await launchApp(INITIAL_DATASET);
  for (const steps of sessions) {
    const model = new StorageModel(getDataset());

    await runSession(steps, services, model);
    await relaunchApp();

    const dataset = getDataset();
    expect(listLoadProblems()).toEqual([]);
    expect(model.possibleStates).toContainEqual(projectState(dataset));
    expect(countOpenPrograms(dataset)).toBeLessThanOrEqual(1);
    expect(listDanglingLinks(dataset)).toEqual([]);
  }
}

beforeEach(() => {
  // The injected faults also hit the background syncs, which log a warning for each.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

testProperty(
  'a relaunch finds consistent records, with every acknowledged save and deletion applied',
  scenarioArbitrary,
  checkScenario,
);
