import { screen } from '@testing-library/react-native';

import type { ExamPaper } from '../../src/domain/exams/paper';
import type { Content } from '../../src/domain/types';
import type { AppRuntime } from '../../src/stores/appRuntime';
import { advanceTime, pressButton, pressTab, renderApp } from './renderApp';

type Prepare = (runtime: AppRuntime) => void;

export async function renderExamsTab(content: Content, prepare?: Prepare): Promise<AppRuntime> {
  const runtime = await renderApp({ content, prepare });
  await pressTab('Exams');
  return runtime;
}

/** Renders the app with the first question of `paper` open. */
export async function renderSimulator(content: Content, paper: ExamPaper): Promise<AppRuntime> {
  const runtime = await renderExamsTab(content, ({ examRunner }) => examRunner.startExam(paper));
  await pressButton('Resume exam');
  return runtime;
}

/** Submits through the question grid, and waits for the results. */
export async function submitExam(): Promise<void> {
  await pressButton(/^All questions/);
  await pressButton('Submit');
  await pressButton('Submit exam');
  await waitForResults();
}

export async function waitForResults(): Promise<void> {
  await screen.findByLabelText(/^Score: /);
  await advanceTime(1000);
}
