import path from 'node:path';

import { bundleFunctions } from './bundle';

bundleFunctions(path.join(__dirname, 'src/index.ts'), path.join(__dirname, 'dist'));
