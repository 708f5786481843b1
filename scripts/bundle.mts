/** Builds the iOS and Android release bundles, checks their sources and compiles them to bytecode. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve('apps/mobile');
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;

function assertReleaseSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const forbiddenSources = sources.filter(source => /apps\/mobile\/(dev|test)\//.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${sourceMapPath} includes non-release sources: ${forbiddenSources.join(', ')}`
    );
  }
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = path.join(APP_DIRECTORY, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    {
      cwd: APP_DIRECTORY,
      stdio: 'inherit',
      env: { HOLT_SERVER_URL: 'https://holt.example', ...process.env },
    }
  );
  assertReleaseSources(`${bundlePath}.map`);
  execFileSync(HERMESC, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath], {
    stdio: 'inherit',
  });
  const megabytes = statSync(`${bundlePath}.hbc`).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}
