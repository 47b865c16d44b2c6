import { randomUUID } from 'node:crypto';

import type { ExamSession } from '../../src/domain/types';
import type { AppRuntime } from '../../src/stores/appRuntime';
import { StandInApi } from '../standin/StandInApi';
import { createContent, type SetSpec } from './contentFixtures';
import { MemoryStorage } from './MemoryStorage';
import { createStandInAdapter, type Network, onlineNetwork } from './standInAdapter';
import { createTestServices, loadTestRuntime } from './testRuntime';

export const ANN = 'ann@example.com';
export const BEN = 'ben@example.com';

export function createStandIn(sets: SetSpec[] = []): StandInApi {
  return new StandInApi(createContent(sets));
}

export function listServerIds(api: StandInApi, email: string): string[] {
  return api.auth.accountsByEmail.get(email)?.listRecordIds().sort() ?? [];
}

export function createExamSession(): ExamSession {
  const endedAt = new Date().toISOString();
  return {
    id: randomUUID(),
    areaIds: ['ethics'],
    itemIds: ['item'],
    answers: {},
    flagged: [],
    startedAt: endedAt,
    endedAt,
    state: 'submitted',
    scorePct: 0,
  };
}

/** A phone with the app's real stores, its own storage and keychain, and a network to `api`. */
export class TestDevice {
  readonly services = createTestServices();
  storage = new MemoryStorage();
  network: Network = onlineNetwork;
  runtime!: AppRuntime;

  private constructor(readonly api: StandInApi) {}

  /** Launches a new install, and signs in if `email` is given. */
  static async launch(api: StandInApi, email?: string): Promise<TestDevice> {
    const device = new TestDevice(api);
    await device.relaunch();
    if (email) await device.signIn(email);
    return device;
  }

  /** Kills the app and starts it on what has reached the disk. */
  async relaunch(): Promise<void> {
    const storage = this.storage.clone();
    this.storage = storage;
    this.runtime = await loadTestRuntime({ storage, services: this.services });
    this.runtime.http.defaults.adapter = createStandInAdapter(this.api, (request, forward) =>
      this.storage === storage ? this.network(request, forward) : null,
    );
  }

  signIn(email: string): Promise<void> {
    return this.runtime.accounts.service.signIn(email, this.api.auth.createCode(email));
  }

  signOut(): Promise<void> {
    return this.runtime.accounts.service.signOut();
  }

  resetProgress(): Promise<void> {
    return this.runtime.accounts.service.resetProgress(randomUUID());
  }

  /** A full sync, as on return to the foreground. */
  sync(): Promise<void> {
    this.runtime.accounts.syncRunner.invalidateSettings();
    return this.runtime.accounts.syncRunner.run();
  }

  recordAnswers(count: number, itemId = 'item'): void {
    for (let index = 0; index < count; index += 1) {
      this.runtime.recorder.recordAnswer({ itemId, mode: 'mcq', correct: true });
    }
  }

  recordExam(): ExamSession {
    const { recorder } = this.runtime;
    const session = createExamSession();
    recorder.recordExam(session, [], recorder.getCurrentOwnerId());
    return session;
  }

  getAccount() {
    return this.runtime.session.getState().account;
  }

  /** The answers that the screens count. */
  countVisibleAnswers(): number {
    const { statsByItemId } = this.runtime.summary.getState();
    return [...statsByItemId.values()].reduce((total, { seen }) => total + seen, 0);
  }

  /** The ids in the partitions of `ownerId`, duplicates included. */
  async listStoredIds(ownerId: string | null): Promise<string[]> {
    const { log } = this.runtime;
    const ranges = await Promise.all(
      log
        .listPartitions()
        .filter((partition) => partition.ownerId === ownerId)
        .map(({ id, length }) => log.readRange(id, 0, length)),
    );
    return ranges.flatMap(({ records }) => records.map(({ data }) => data.id)).sort();
  }
}
