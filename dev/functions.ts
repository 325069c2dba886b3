import { createFunctions } from '../apps/functions/src/create-functions';
import { createDevServices } from './backend/services';

module.exports = createFunctions(createDevServices());
