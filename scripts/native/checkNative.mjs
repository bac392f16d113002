// Prebuilds both platforms in a scratch directory, checks the generated projects, and checks the
// syntax of the Swift and Kotlin sources. Compiles nothing, so it needs neither platform's SDK.
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { defineAndroidChecks } from './androidChecks.mjs';
import { defineIosChecks } from './iosChecks.mjs';
import { createScratchDirectory, PROJECT_ROOT, runExpoTool } from './project.mjs';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'targets'];

function prebuildProjectCopy() {
  const directory = createScratchDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  runExpoTool(directory, ['expo', 'prebuild', '--no-install']);
  return directory;
}

const appConfig = JSON.parse(readFileSync(path.join(PROJECT_ROOT, 'app.json'), 'utf8')).expo;
const projectDirectory = prebuildProjectCopy();

defineIosChecks(projectDirectory, appConfig);
defineAndroidChecks(projectDirectory, appConfig);
