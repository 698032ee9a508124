import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  withAppBuildGradle,
  withDangerousMod,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { createPrebuildSnapshot, PREBUILD_SNAPSHOT_FILE } from '../config/releaseProblems';
import type { BuildSettings } from '../src/platform/buildSettings';

const GRADLE_TASK = `
def checkReleaseSettings = tasks.register("checkReleaseSettings", Exec) {
    workingDir rootDir.parentFile
    commandLine "node", "--import", "tsx", "scripts/checkRelease.ts", "android"
}
tasks.matching { it.name == "preReleaseBuild" }.configureEach { dependsOn checkReleaseSettings }
`;

const XCODE_PHASE_NAME = 'Check release settings';
const XCODE_SCRIPT = [
  '[ "$CONFIGURATION" = Release ] || exit 0',
  'cd "$PROJECT_DIR"',
  '. ./.xcode.env',
  'if [ -f .xcode.env.local ]; then . ./.xcode.env.local; fi',
  'cd .. && "$NODE_BINARY" --import tsx scripts/checkRelease.ts ios',
].join('; ');

const withGradleTask: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    const { modResults } = modConfig;
    if (!modResults.contents.includes(GRADLE_TASK)) modResults.contents += GRADLE_TASK;
    return modConfig;
  });

const withXcodePhase: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const { uuid, firstTarget } = project.getFirstTarget();
    if (project.buildPhaseObject('PBXShellScriptBuildPhase', XCODE_PHASE_NAME, uuid))
      return modConfig;
    project.addBuildPhase([], 'PBXShellScriptBuildPhase', XCODE_PHASE_NAME, uuid, {
      shellPath: '/bin/sh',
      shellScript: XCODE_SCRIPT,
    });
    // First, so that the build fails before it compiles the app.
    firstTarget.buildPhases.unshift(firstTarget.buildPhases.pop());
    return modConfig;
  });

/**
 * Makes native release builds run scripts/checkRelease.ts. Prebuild cannot check by itself,
 * because one native project serves debug and release builds.
 */
export const withReleaseCheck: ConfigPlugin<BuildSettings> = (config, settings) => {
  for (const platform of ['ios', 'android'] as const) {
    config = withDangerousMod(config, [
      platform,
      async (modConfig) => {
        const snapshotPath = path.join(
          modConfig.modRequest.platformProjectRoot,
          PREBUILD_SNAPSHOT_FILE,
        );
        await writeFile(snapshotPath, createPrebuildSnapshot(settings));
        return modConfig;
      },
    ]);
  }
  return withXcodePhase(withGradleTask(config));
};
