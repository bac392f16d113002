import {
  CONTENT_OPTION,
  REFERENCE_OPTION,
  resolveExistingPath,
  runCommand,
} from './cli/runCommand.mjs';
import { listCourseFigures } from './figures/listCourseFigures.mjs';
import { listReferenceFigures } from './figures/listReferenceFigures.mjs';
import { createLexicon } from './lexicon.mjs';
import { loadContent } from './load/loadContent.mjs';
import { loadReference } from './reference/loadReference.mjs';

function printFigures(options) {
  const content = loadContent(resolveExistingPath('content', options.content));
  const lexicon = createLexicon(content);
  const figures = [
    ...listCourseFigures(content, lexicon),
    ...listReferenceFigures(content, lexicon, loadReference(options.reference)),
  ];
  figures.forEach(([label, value]) => console.log(`${label}: ${value}`));
  if (content.faults.length > 0) {
    console.log('The figures are incomplete: some files are invalid. Run npm run content:check.');
  }
  return content.faults.length === 0;
}

await runCommand({
  usage: 'npm run content:figures -- [--reference DIR] [--content DIR]',
  options: { content: CONTENT_OPTION, reference: REFERENCE_OPTION },
  run: printFigures,
});
