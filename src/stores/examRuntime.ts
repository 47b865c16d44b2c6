import type { CoreRuntime } from './coreRuntime';
import { ExamRunner } from './examRunner';

export async function loadExamRuntime(core: CoreRuntime) {
  return { examRunner: await ExamRunner.load(core) };
}
