import { uuidv7 } from 'uuidv7';

import { toLocalDate } from '../domain/dates';
import { getNextTimestamp, getStats } from '../domain/itemStats';
import type { ProgressRecord } from '../domain/progressRecords';
import type { Attempt, EssayResponse, ExamSession } from '../domain/types';
import type { Database } from '../services/storage/database';
import { writeEssayDocument, writeExamDocument } from '../services/storage/documentStorage';
import type { ProgressLog } from '../services/storage/progressLog';
import type { Partition } from '../services/storage/progressSchemas';
import { listOwnedPartitions } from '../services/sync/partitions';
import type { SessionStore } from './sessionStore';
import type { SummaryStore } from './summaryStore';

export type Answer = Pick<Attempt, 'itemId' | 'mode' | 'correct'>;

/**
 * Turns what the learner does into records. Each write is synchronous and one transaction. Ids
 * are time-ordered, which keeps the server's inserts on few index pages as a history grows.
 */
export class ProgressRecorder {
  constructor(
    private readonly database: Database,
    private readonly log: ProgressLog,
    private readonly summary: SummaryStore,
    private readonly session: SessionStore,
  ) {}

  /** The user id that owns what is recorded now; null for a guest. */
  getCurrentOwnerId(): string | null {
    return this.session.getState().account?.userId ?? null;
  }

  recordAnswer(answer: Answer): void {
    this.append([this.createAttempt(answer, Date.now())]);
  }

  markHard(itemIds: readonly string[]): void {
    this.append(
      itemIds.map((itemId) => ({
        kind: 'hardMark',
        data: { id: uuidv7(), itemId, markedAt: this.getTimestamp(itemId, Date.now()) },
      })),
    );
  }

  /** Records `session` with one attempt per entry of `answers`, for the exam's own `ownerId`. */
  recordExam(session: ExamSession, answers: readonly Answer[], ownerId: string | null): void {
    const endedAt = Date.parse(session.endedAt);
    const attempts = answers.map((answer) => this.createAttempt(answer, endedAt));
    this.append([...attempts, writeExamDocument(this.database, session)], ownerId);
  }

  /** `ownerId` is that of the draft or exam in which `response` was written. */
  recordEssay(response: EssayResponse, ownerId: string | null): void {
    this.append([writeEssayDocument(this.database, response)], ownerId);
  }

  /** The owner of a visible exam. A guest also sees the last account's exams. */
  async findExamOwnerId(examId: string): Promise<string | null> {
    const { visibleUserId } = this.session.getState();
    const [guestPartition] = listOwnedPartitions(this.log, null);
    if (visibleUserId === null || !guestPartition) return visibleUserId;
    const { records } = await this.log.readRange(guestPartition.id, 0, guestPartition.length);
    return records.some(({ data }) => data.id === examId) ? null : visibleUserId;
  }

  private getTimestamp(itemId: string, now: number): string {
    const stats = getStats(this.summary.getState().statsByItemId, itemId);
    return new Date(getNextTimestamp(stats, now)).toISOString();
  }

  private createAttempt({ itemId, mode, correct }: Answer, now: number): ProgressRecord {
    const answeredAt = this.getTimestamp(itemId, now);
    return {
      kind: 'attempt',
      data: { id: uuidv7(), itemId, mode, correct, answeredAt, localDate: toLocalDate(now) },
    };
  }

  private append(records: ProgressRecord[], ownerId = this.getCurrentOwnerId()): void {
    const origin: Partition['origin'] = ownerId === null ? 'guest' : 'account';
    this.summary.appendRecords(this.log.findOrCreatePartition(ownerId, origin), records);
  }
}
