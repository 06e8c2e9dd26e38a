// Builds both release bundles into build/ with the flags of the native builds, and checks them.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  findViolations,
  formatMegabytes,
  type BundleSummary,
} from './bundleRules';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform: string): BundleSummary {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const scriptPath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${scriptPath}.map`;
  const hermesPath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${hermesPath}`,
      scriptPath,
    ],
  );

  return {
    hermesBytes: statSync(hermesPath).size,
    sourcePaths: JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources,
  };
}

for (const platform of ['android', 'ios']) {
  const summary = buildBundle(platform);
  console.log(
    `${platform}: ${formatMegabytes(
      summary.hermesBytes,
    )} of Hermes bytecode from ${summary.sourcePaths.length} modules`,
  );
  for (const violation of findViolations(summary, PROJECT_ROOT)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
