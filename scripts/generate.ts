// Regenerates every file that is derived from the OpenAPI contract or from content/.
import { execFileSync } from 'node:child_process';

import { generateApiFiles } from './generate-api';
import { generateBundledCatalog } from './generate-bundled-catalog';

execFileSync('go', ['generate', './...'], { cwd: 'server', stdio: 'inherit' });
generateApiFiles();
generateBundledCatalog();
