import path from 'node:path';

import { writeFileIfChanged } from '../files.mjs';

/** Writes each key of `bundle` as `<key>.json`. Unchanged files keep their timestamps. */
export function writeBundle(bundle, outputDirectory) {
  for (const [name, value] of Object.entries(bundle)) {
    writeFileIfChanged(path.join(outputDirectory, `${name}.json`), JSON.stringify(value));
  }
}
