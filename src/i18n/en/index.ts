import * as account from './account';
import * as common from './common';
import * as essays from './essays';
import * as exams from './exams';
import * as insights from './insights';
import * as onboarding from './onboarding';
import * as paywall from './paywall';
import * as practice from './practice';
import * as study from './study';
import * as support from './support';

/** Every export of these modules is a top-level key of the translation. */
export const en = {
  ...account,
  ...common,
  ...essays,
  ...exams,
  ...insights,
  ...onboarding,
  ...paywall,
  ...practice,
  ...study,
  ...support,
};
