import { uuidv7 } from 'uuidv7';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AnswerSheet } from '../domain/exams/answerSheet';
import { countBuildsLeft } from '../domain/exams/buildAllowance';
import type { ExamPaper } from '../domain/exams/paper';
import { listGradedAnswers } from '../domain/exams/results';
import {
  advanceExam,
  createRunningExam,
  finishSection,
  getSectionIndex,
  hasSectionExpired,
  isExamOver,
  type RunningExam,
  scoreExam,
  startSection,
} from '../domain/exams/runningExam';
import { loadPersistedStore } from '../services/storage/persistedStore';
import {
  readRunningExam,
  removeRunningExam,
  writeRunningExam,
} from '../services/storage/runningExamStorage';
import type { CoreRuntime } from './coreRuntime';

/** Every running exam on this device. A guest's has a null `ownerId`. */
const indexSchema = v.object({
  entries: v.array(v.object({ id: v.string(), ownerId: v.nullable(v.string()) })),
});

type ExamIndex = v.InferOutput<typeof indexSchema>;

export interface ExamRunnerState {
  /** The running exam of the learner whose progress is on screen. */
  exam: RunningExam | null;
  /** The latest exam that was scored since launch, and whether the timer ended it. */
  lastFinished: { id: string; hasTimedOut: boolean } | null;
}

/** Runs exams from start to score. Every method is synchronous and one transaction. */
export class ExamRunner {
  readonly store = createStore<ExamRunnerState>(() => ({ exam: null, lastFinished: null }));

  private constructor(
    private readonly core: CoreRuntime,
    private readonly index: StoreApi<ExamIndex>,
    private readonly examsById: Map<string, RunningExam>,
  ) {
    core.session.subscribe(() => this.handleSessionChange());
    core.accountDeletion.subscribe(({ userId }) => {
      if (userId !== null) this.discardExamsOf(userId);
    });
    this.publishExam();
  }

  static async load(core: CoreRuntime): Promise<ExamRunner> {
    const index = await loadPersistedStore(core.database, 'exams/index', indexSchema, {
      entries: [],
    });
    const examsById = new Map<string, RunningExam>();
    for (const { id } of index.getState().entries) {
      const result = await readRunningExam(core.database, id);
      if (result.value) examsById.set(id, result.value);
      // A corrupt exam keeps its values. An unreadable one keeps its entry too, for a later launch.
      if (result.status === 'corrupt') removeEntry(index, id);
    }
    return new ExamRunner(core, index, examsById);
  }

  /** Returns the exam's id, or null if an exam is running or no build is left. */
  startExam(paper: ExamPaper): string | null {
    const { database, usage, entitlement, recorder } = this.core;
    const { isPremium } = entitlement.getState();
    const { examBuildsUsed } = usage.getState();
    if (this.getExam() || countBuildsLeft(examBuildsUsed, isPremium) === 0) return null;
    const exam = createRunningExam(uuidv7(), paper, Date.now());
    const entry = { id: exam.id, ownerId: recorder.getCurrentOwnerId() };
    writeRunningExam(database, exam);
    this.examsById.set(exam.id, exam);
    this.index.setState(({ entries }) => ({ entries: [...entries, entry] }));
    if (!isPremium) usage.setState({ examBuildsUsed: examBuildsUsed + 1 });
    this.publishExam();
    return exam.id;
  }

  /** Saves the elapsed time, and ends the section if its time has run out. */
  checkClock(): void {
    this.updateOpenSection((exam) => exam);
  }

  updateSheet(update: (sheet: AnswerSheet) => AnswerSheet): void {
    this.updateOpenSection((exam) => ({ ...exam, sheet: update(exam.sheet) }));
  }

  setEssayText(text: string): void {
    this.updateOpenSection((exam) => ({
      ...exam,
      essayTexts: { ...exam.essayTexts, [getSectionIndex(exam)]: text },
    }));
  }

  /** Submitting the last section scores the exam. */
  submitSection(): void {
    this.updateOpenSection(finishSection);
  }

  startNextSection(): void {
    const exam = this.getExam();
    if (exam) this.saveExam(startSection(exam, Date.now()), exam);
  }

  /** Records nothing. The exam's build stays used. */
  discardExam(id: string): void {
    this.removeExam(id);
    this.publishExam();
  }

  private getExam(): RunningExam | null {
    return this.store.getState().exam;
  }

  /** Drops `update` during a break, and if the section's time ran out before it. */
  private updateOpenSection(update: (exam: RunningExam) => RunningExam): void {
    const previous = this.getExam();
    if (!previous?.timing.clock) return;
    const advanced = advanceExam(previous, Date.now());
    const exam = advanced.timing.clock ? update(advanced) : advanced;
    if (isExamOver(exam)) this.recordExam(exam);
    else this.saveExam(exam, previous);
  }

  private saveExam(exam: RunningExam, previous: RunningExam): void {
    writeRunningExam(this.core.database, exam, previous);
    this.examsById.set(exam.id, exam);
    this.publishExam();
  }

  /** The records and the removal share a transaction, so an exam is scored exactly once. */
  private recordExam(exam: RunningExam): void {
    const session = scoreExam(exam);
    const ownerId = this.index.getState().entries.find(({ id }) => id === exam.id)?.ownerId ?? null;
    this.removeExam(exam.id);
    this.core.recorder.recordExam(session, listGradedAnswers(session), ownerId);
    const hasTimedOut = hasSectionExpired(exam, exam.paper.sections.length - 1);
    this.publishExam({ lastFinished: { id: exam.id, hasTimedOut } });
  }

  private removeExam(id: string): void {
    removeRunningExam(this.core.database, id);
    removeEntry(this.index, id);
    this.examsById.delete(id);
  }

  private discardExamsOf(userId: string): void {
    for (const { id, ownerId } of this.index.getState().entries) {
      if (ownerId === userId) this.discardExam(id);
    }
  }

  /** Gives a guest's exam to the account that signs in, and hides other accounts' exams. */
  private handleSessionChange(): void {
    const userId = this.core.recorder.getCurrentOwnerId();
    const { entries } = this.index.getState();
    if (userId !== null && entries.some(({ ownerId }) => ownerId === null)) {
      this.index.setState({
        entries: entries.map(({ id, ownerId }) => ({ id, ownerId: ownerId ?? userId })),
      });
    }
    this.publishExam();
  }

  /** An account that inherits a guest's exam beside its own gets the later one first. */
  private publishExam(changes: Partial<ExamRunnerState> = {}): void {
    const { visibleUserId } = this.core.session.getState();
    const visibleExams = this.index
      .getState()
      .entries.filter(({ ownerId }) => ownerId === null || ownerId === visibleUserId)
      .flatMap(({ id }) => this.examsById.get(id) ?? []);
    this.store.setState({ ...changes, exam: visibleExams.at(-1) ?? null });
  }
}

function removeEntry(index: StoreApi<ExamIndex>, examId: string): void {
  index.setState(({ entries }) => ({ entries: entries.filter(({ id }) => id !== examId) }));
}
