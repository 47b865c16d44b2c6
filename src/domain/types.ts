import type { components } from '../services/api/schema.gen';

type Schemas = components['schemas'];

export type Area = Schemas['Area'];
export type Attempt = Schemas['Attempt'];
export type Content = Schemas['Content'];
export type EssayPrompt = Schemas['EssayPrompt'];
export type EssayResponse = Schemas['EssayResponse'];
export type ExamFormat = Schemas['ExamFormat'];
export type ExamQuestion = Schemas['ExamQuestion'];
export type ExamSession = Schemas['ExamSession'];
export type Exhibit = Schemas['Exhibit'];
export type HardMark = Schemas['HardMark'];
export type Item = Schemas['Item'];
export type Profile = Required<Schemas['Profile']>;
export type StudySet = Schemas['StudySet'];

export type AttemptMode = Attempt['mode'];
export type StudyMode = Exclude<AttemptMode, 'exam'>;
