import fc from 'fast-check';

import { indexById } from '@/lib/ids';
import { readConflicts, resolveConflict } from '@/lib/sync/conflicts';
import { discardChanges } from '@/lib/sync/rejections';

import {
  applyWrite,
  createSimulation,
  deliverDelayedRequests,
  type NetworkFault,
  runFaultySync,
  type Simulation,
  syncAllDevices,
  type Write,
} from './simulation';
import { pullRecords } from '../support/seed-records';

const SEED = Number(process.env.PROPERTY_SEED ?? 20270109);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 10);
const RUN_TIMEOUT_MS = 20_000;
const MAX_CLOCK_OFFSET_MS = 24 * 60 * 60_000;

function buildWeightedKind(kind: Write['kind'], weight: number) {
  return { arbitrary: fc.constant(kind), weight };
}

const writeArbitrary = fc.record({
  kind: fc.oneof(
    buildWeightedKind('editVehicle', 12),
    buildWeightedKind('editCustomField', 8),
    buildWeightedKind('createCustomField', 3),
    buildWeightedKind('resolveConflict', 3),
    buildWeightedKind('createVehicle', 1),
    buildWeightedKind('deleteRecord', 1),
  ),
  targetIndex: fc.nat(2),
  isAlternative: fc.boolean(),
});

const faultArbitrary = fc.constantFrom<NetworkFault>(
  'none',
  'serverError',
  'lostResponse',
  'delayedRequest',
);

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  writes: fc.array(writeArbitrary, { maxLength: 2 }),
  faults: fc.array(faultArbitrary, { maxLength: 2 }),
  concurrentWrites: fc.array(writeArbitrary, { maxLength: 1 }),
  deliversDelayedRequests: fc.boolean(),
});

const clockOffsetsArbitrary = fc.array(
  fc.integer({ min: -MAX_CLOCK_OFFSET_MS, max: MAX_CLOCK_OFFSET_MS }),
  { minLength: 3, maxLength: 3 },
);

async function pullServerRecords({ credentials }: Simulation) {
  return [
    ...(await pullRecords(credentials, 'vehicle')),
    ...(await pullRecords(credentials, 'customField')),
  ];
}

/** A value is safe on the server, in a device's queue or in a conflict that awaits a choice. */
function findLostValues(simulation: Simulation, serverRecords: object[]) {
  const deviceRecords = simulation.devices.flatMap((device) => [
    ...device.getConflicts().map(({ losingRecord }) => losingRecord),
    ...device.getPendingChanges().flatMap(({ localRecord }) => localRecord ?? []),
  ]);
  const safeValues = [...serverRecords, ...deviceRecords].flatMap(Object.values);
  return [...simulation.expectedValues]
    .filter(([, ids]) => !ids.some((id) => simulation.deletedIds.has(id)))
    .map(([value]) => value)
    .filter((value) => !safeValues.includes(value));
}

function acceptServerState({ devices }: Simulation) {
  for (const { database, getPendingChanges } of devices) {
    const rejectedChanges = getPendingChanges().filter((change) => change.rejectionReason);
    discardChanges(database, rejectedChanges);
    for (const conflict of readConflicts(database)) resolveConflict(database, conflict, 'current');
  }
}

async function checkConvergence(simulation: Simulation) {
  await syncAllDevices(simulation);
  await deliverDelayedRequests(simulation);
  await syncAllDevices(simulation);
  const serverRecords = await pullServerRecords(simulation);
  expect(findLostValues(simulation, serverRecords)).toEqual([]);
  expect(serverRecords.filter(({ id }) => simulation.deletedIds.has(id))).toEqual([]);

  acceptServerState(simulation);
  const expectedRows = indexById(serverRecords.map((row) => ({ ...row, syncState: 'synced' })));
  for (const device of simulation.devices) {
    expect(indexById([...device.getVehicles(), ...device.getCustomFields()])).toEqual(expectedRows);
  }
}

it(
  'converges on three devices and loses no edit silently',
  async () => {
    const property = fc.asyncProperty(
      clockOffsetsArbitrary,
      fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }),
      async (clockOffsetsMs, steps) => {
        const simulation = await createSimulation(clockOffsetsMs);
        for (const step of steps) {
          for (const write of step.writes) applyWrite(simulation, step.deviceIndex, write);
          await runFaultySync(simulation, step.deviceIndex, step.faults, step.concurrentWrites);
          if (step.deliversDelayedRequests) await deliverDelayedRequests(simulation);
        }
        await checkConvergence(simulation);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
  RUN_COUNT * RUN_TIMEOUT_MS,
);
