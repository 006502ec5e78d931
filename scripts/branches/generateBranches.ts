import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildDirectory } from './buildDirectory';

const OUTPUT_DIRECTORY = join(__dirname, '../../src/data/branches');

const { modules, report } = buildDirectory();

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, sourceText] of Object.entries(modules)) {
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), sourceText);
}

for (const [heading, counts] of Object.entries(report)) {
  console.log(heading);
  for (const [description, count] of Object.entries(counts)) {
    console.log(`${count.toLocaleString('en-US').padStart(11)}  ${description}`);
  }
}
