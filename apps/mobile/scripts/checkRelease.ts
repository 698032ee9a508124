/** Run by Gradle and Xcode before a release build. The argument is `android` or `ios`. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadProjectEnv } from '@expo/env';

import { readBuildSettings } from '../config/readBuildSettings';
import { listReleaseProblems, PREBUILD_SNAPSHOT_FILE } from '../config/releaseProblems';

const projectRoot = process.cwd();
const [platform = ''] = process.argv.slice(2);

loadProjectEnv(projectRoot, { mode: 'production', silent: true });
const problems = listReleaseProblems(
  readBuildSettings(projectRoot, process.env),
  readFileSync(path.join(projectRoot, platform, PREBUILD_SNAPSHOT_FILE), 'utf8'),
);
// Xcode lists each line that starts with "error:".
for (const problem of problems) console.error(`error: ${problem}. See docs/phone-build.md.`);
process.exitCode = problems.length === 0 ? 0 : 1;
