/** Three devices of one account, driven by generated operations. Each edit writes a unique value. */
import type { Credentials, SyncRequest } from '@/lib/api/generated';
import { readConflicts, resolveConflict } from '@/lib/sync/conflicts';
import { createRecord, deleteRecords, updateRecord } from '@/lib/sync/records';

import { createDevice, runAtTime, type TestDevice } from './test-device';
import { createAccount } from '../support/dev-api';
import { GOLF_VALUES, seedVehicle } from '../support/seed-records';

export type NetworkFault = 'none' | 'serverError' | 'lostResponse' | 'delayedRequest';

export interface Write {
  kind: keyof typeof WRITES;
  /** Selects among the device's records, and between two fields or choices. */
  targetIndex: number;
  isAlternative: boolean;
}

export interface Simulation {
  credentials: Credentials;
  devices: TestDevice[];
  clockOffsetsMs: number[];
  /** The ids of the record and its vehicle, for each value that no user has knowingly replaced. */
  expectedValues: Map<string, string[]>;
  deletedIds: Set<string>;
  delayedRequests: SyncRequest[];
  writeCount: number;
}

interface WriteContext extends Omit<Write, 'kind'> {
  simulation: Simulation;
  device: TestDevice;
  value: string;
}

class InjectedFaultError extends Error {}

function selectItem<Item>(items: Item[], index: number) {
  return items[index % items.length];
}

const WRITES = {
  createVehicle({ simulation, device, value }: WriteContext): void {
    const id = createRecord(device.database, 'vehicle', { ...GOLF_VALUES, nickname: value });
    simulation.expectedValues.set(value, [id]);
  },
  editVehicle({ simulation, device, value, targetIndex, isAlternative }: WriteContext): void {
    const vehicle = selectItem(device.getVehicles(), targetIndex);
    if (!vehicle) return;
    const fieldName = isAlternative ? 'plate' : 'nickname';
    updateRecord(device.database, 'vehicle', vehicle, { [fieldName]: value });
    simulation.expectedValues.delete(String(vehicle[fieldName]));
    simulation.expectedValues.set(value, [vehicle.id]);
  },
  createCustomField({ simulation, device, value, targetIndex }: WriteContext): void {
    const vehicle = selectItem(device.getVehicles(), targetIndex);
    if (!vehicle) return;
    simulation.expectedValues.set(value, [device.addCustomField(vehicle.id, value), vehicle.id]);
  },
  editCustomField({ simulation, device, value, targetIndex }: WriteContext): void {
    const field = selectItem(device.getCustomFields(), targetIndex);
    if (!field) return;
    updateRecord(device.database, 'customField', field, { value });
    simulation.expectedValues.delete(field.value);
    simulation.expectedValues.set(value, [field.id, field.vehicleId]);
  },
  deleteRecord({ simulation, device, targetIndex, isAlternative }: WriteContext): void {
    const records = isAlternative ? device.getVehicles() : device.getCustomFields();
    const record = selectItem<{ id: string }>(records, targetIndex);
    if (!record) return;
    deleteRecords(device.database, isAlternative ? 'vehicle' : 'customField', [record.id]);
    simulation.deletedIds.add(record.id);
  },
  resolveConflict({ simulation, device, targetIndex, isAlternative }: WriteContext): void {
    const conflict = selectItem(readConflicts(device.database), targetIndex);
    if (!conflict) return;
    resolveConflict(device.database, conflict, isAlternative ? 'losing' : 'current');
    const { losingRecord, currentRecord } = conflict;
    const keptValues = Object.values(isAlternative ? losingRecord : currentRecord);
    for (const value of Object.values(isAlternative ? currentRecord : losingRecord)) {
      if (!keptValues.includes(value)) simulation.expectedValues.delete(value);
    }
  },
};

export async function createSimulation(clockOffsetsMs: number[]): Promise<Simulation> {
  const credentials = await createAccount({ plan: 'personal_pro' });
  await seedVehicle(credentials);
  const devices = await Promise.all(clockOffsetsMs.map(() => createDevice(credentials)));
  await Promise.all(devices.map((device) => device.runSync()));
  return {
    credentials,
    devices,
    clockOffsetsMs,
    expectedValues: new Map(),
    deletedIds: new Set(),
    delayedRequests: [],
    writeCount: 0,
  };
}

export function applyWrite(simulation: Simulation, deviceIndex: number, write: Write) {
  simulation.writeCount += 1;
  const device = simulation.devices[deviceIndex]!;
  const value = `value-${simulation.writeCount}`;
  runAtTime(Date.now() + simulation.clockOffsetsMs[deviceIndex]!, () =>
    WRITES[write.kind]({ ...write, simulation, device, value }),
  );
}

/** faults holds one fault per request; concurrentWrites are applied while the first is in flight. */
export async function runFaultySync(
  simulation: Simulation,
  deviceIndex: number,
  faults: NetworkFault[],
  concurrentWrites: Write[],
) {
  const device = simulation.devices[deviceIndex]!;
  const [remainingFaults, remainingWrites] = [[...faults], [...concurrentWrites]];
  async function sendRequest(request: SyncRequest) {
    const fault = remainingFaults.shift();
    if (fault === 'delayedRequest') simulation.delayedRequests.push(request);
    if (fault === 'serverError' || fault === 'delayedRequest') throw new InjectedFaultError();
    const response = await device.sendRequest(request);
    for (const write of remainingWrites.splice(0)) applyWrite(simulation, deviceIndex, write);
    if (fault === 'lostResponse') throw new InjectedFaultError();
    return response;
  }
  try {
    await device.runSync({ sendRequest });
  } catch (error) {
    if (!(error instanceof InjectedFaultError)) throw error;
  }
}

/** Sends the requests that timed out on their device; nobody reads the responses. */
export async function deliverDelayedRequests({ devices, delayedRequests }: Simulation) {
  for (const request of delayedRequests.splice(0)) await devices[0]!.sendRequest(request);
}

/** The first round pushes everything, and the second one pulls it. */
export async function syncAllDevices({ devices }: Simulation) {
  for (const device of [...devices, ...devices]) await device.runSync();
}
