import { relative } from 'node:path';

import { buildAddonZip } from './addon-zip';

console.log(`Wrote ${relative(process.cwd(), buildAddonZip())}`);
