import { accountFunctions } from './accounts';
import { catalogueFunctions } from './catalogue';
import { collectionFunctions } from './collections';
import { countFunctions } from './counts';
import { deletionFunctions } from './deletion';
import { exportFunctions } from './export';
import { linkFunctions } from './links';
import { mediaFunctions } from './media';
import { moderationFunctions } from './moderation';
import { reviewFunctions } from './reviews';
import { searchFunctions } from './search';
import type { Services } from './services';
import type { FunctionsByName } from './shared/runtime';
import { signInFunctions } from './sign-in';
import { translationFunctions } from './translation';
import { valuationFunctions } from './valuation';

export function createFunctions(services: Services): FunctionsByName {
  return {
    ...accountFunctions(services),
    ...catalogueFunctions(services),
    ...collectionFunctions(services),
    ...countFunctions(services),
    ...deletionFunctions(services),
    ...exportFunctions(services),
    ...linkFunctions(),
    ...mediaFunctions(services),
    ...moderationFunctions(services),
    ...reviewFunctions(services),
    ...searchFunctions(services),
    ...signInFunctions(services),
    ...translationFunctions(services),
    ...valuationFunctions(services),
  };
}
