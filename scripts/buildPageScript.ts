import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

// Hermes keeps no function source, so the page script is bundled ahead of time into a string module.
const sourceDirectory = path.resolve(__dirname, '../src');

const { outputFiles } = buildSync({
  entryPoints: [path.join(sourceDirectory, 'page-script/index.ts')],
  bundle: true,
  minify: true,
  write: false,
  format: 'iife',
  globalName: 'pageScript',
  target: ['chrome80', 'safari15'],
});
const bundle = outputFiles.map((file) => file.text).join('');

writeFileSync(
  path.join(sourceDirectory, 'scada/viewer/pageScript.generated.ts'),
  `/** Declares the variable \`pageScript\`, which holds the exports of src/page-script/index.ts. */
export const PAGE_SCRIPT_BUNDLE: string = ${JSON.stringify(bundle)};
`,
);
