import assert from 'node:assert/strict';
import fc from 'fast-check';
import { createTagId } from '../support/deviceActions';
import { createTestClock, SECOND_MS } from '../support/testClock';
import { createSimulatedDevice } from './device/simulatedDevice';
import { checkConvergence } from './oracle/convergenceChecks';
import { checkQueue } from './oracle/queueChecks';
import { createServerModel } from './oracle/serverModel';
import { createScenarioArbitrary, DEVICES, INITIAL_STEPS } from './scenario';
import * as batchSteps from './steps/batchSteps';
import * as binSteps from './steps/binSteps';
import * as deviceSteps from './steps/deviceSteps';
import * as refusalSteps from './steps/refusalSteps';
import * as staffSteps from './steps/staffSteps';

// Both farms draw from one small pool, so that registrations collide.
const TAG_COUNT = 30;
const STEPS = {
  ...batchSteps,
  ...binSteps,
  ...deviceSteps,
  ...refusalSteps,
  ...staffSteps,
};

const startDevices = async world => {
  const { farms, accounts } = world.backend;
  for (const { farmIndex, role } of DEVICES) {
    const device = createSimulatedDevice(world);
    world.devices.push(device);
    await device.start();
    await device.signIn(
      accounts.find(
        account =>
          account.farmId === farms[farmIndex].id && account.role === role,
      ),
    );
  }
};

const runStep = async (world, step) => {
  const device = world.devices[step.deviceIndex];
  await world.clock.advance(SECOND_MS);
  await device.runUntilBlocked();
  world.statistics.increment('step');
  try {
    await STEPS[step.name](world, device, step);
  } catch (error) {
    // The app tells the user that these changes were not saved.
    if (error.name !== 'RuleError' && error.reason !== 'disk_full') {
      throw error;
    }
    world.statistics.increment(`local refusal ${error.reason}`);
  }
  await device.runUntilBlocked();
  await checkQueue(device);
};

const checkFinalState = async world => {
  const { devices, model } = world;
  for (const device of devices) {
    device.storage.cancelFailure();
    device.connectivity.setConnected(true);
  }
  // Round 1 may end in a 401, round 2 sends everything, round 3 downloads it.
  for (const device of [...devices, ...devices, ...devices]) {
    await deviceSteps.syncFully(world, device);
  }
  for (const device of devices) {
    await checkConvergence(model, device);
    const { refusedCount } = device.getSyncStatus();
    for (let index = 0; index < refusedCount; index += 1) {
      await refusalSteps.discardChanges(world, device, { valueIndex: 0 });
    }
    assert.deepEqual(await device.listQueueEntries(), []);
    await checkConvergence(model, device);
  }
};

const runScenario = async (steps, { createBackend, statistics }) => {
  const clock = createTestClock();
  const backend = await createBackend(clock);
  const model = createServerModel(backend);
  const tagIds = Array.from({ length: TAG_COUNT }, createTagId);
  const world = { backend, clock, devices: [], model, statistics, tagIds };
  try {
    await startDevices(world);
    for (const step of [...INITIAL_STEPS, ...steps]) {
      await runStep(world, step);
    }
    await checkFinalState(world);
  } finally {
    await Promise.all(world.devices.map(device => device.dispose()));
  }
};

/**
 * Runs the scenario of one seed. Rejects with the shortest failing steps found.
 * @param {number} seed
 * @param {{createBackend: Function, statistics: object, hasServerProcess?: boolean, shouldShrink?: boolean}} options
 */
export const checkSeed = (seed, options) =>
  fc.assert(
    fc.asyncProperty(createScenarioArbitrary(options), steps =>
      runScenario(steps, options),
    ),
    { seed, numRuns: 1, unbiased: true, endOnFailure: !options.shouldShrink },
  );
