// Lets a worker thread run the TypeScript source, as tests and benchmarks do. The bundle has no need of it.
import { join } from 'node:path';

import { register } from 'tsx/esm/api';

register({ tsconfig: join(import.meta.dirname, 'tsconfig.json') });
