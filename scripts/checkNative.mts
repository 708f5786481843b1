/** Checks the native projects as far as is possible without Xcode or the Android SDK. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const APP_DIRECTORY = path.resolve('apps/mobile');
const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];
type LinkedDependencies = Record<string, { platforms: Record<Platform, object | null> }>;

function runReactNative(...args: string[]): string {
  return execFileSync('npx', ['react-native', ...args], { cwd: APP_DIRECTORY, encoding: 'utf8' });
}

function readAppFile(file: string): string {
  return readFileSync(path.join(APP_DIRECTORY, file), 'utf8');
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const entries = readdirSync(path.join('node_modules', packageName));
  return entries.some(entry =>
    platform === 'ios' ? entry.endsWith('.podspec') : entry === 'android'
  );
}

async function checkAutolinking(): Promise<void> {
  const linked: LinkedDependencies = JSON.parse(runReactNative('config')).dependencies;
  const overrides: LinkedDependencies = (await import(`${APP_DIRECTORY}/react-native.config.js`))
    .default.dependencies;
  const packageNames = Object.keys(JSON.parse(readAppFile('package.json')).dependencies);

  for (const platform of PLATFORMS) {
    const nativeNames = packageNames.filter(
      name =>
        name !== 'react-native' &&
        hasNativeCode(name, platform) &&
        overrides[name]?.platforms[platform] !== null
    );
    for (const name of nativeNames) {
      assert(linked[name]?.platforms[platform], `${name} does not autolink on ${platform}`);
    }
    console.log(`${platform}: ${nativeNames.length} native dependencies autolink`);
  }
}

function checkCodegen(platform: Platform): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'holt-codegen-'));
  try {
    runReactNative('codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`);
    const headerCount = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).filter(
      file => file.endsWith('.h')
    ).length;
    assert(headerCount > 0, `codegen for ${platform} wrote no headers`);
    console.log(`${platform}: codegen wrote ${headerCount} headers`);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Asserts that the first group of each match of `pattern` exists under `baseDirectory`. */
function checkPaths(file: string, baseDirectory: string, pattern: RegExp): void {
  const references = [...readAppFile(file).matchAll(pattern)].map(match => match[1]);
  assert(references.length > 0, `${file} has no match for ${pattern}`);
  for (const reference of references) {
    const target = path.join(APP_DIRECTORY, baseDirectory, reference);
    assert(existsSync(target), `${file} refers to ${reference}, which does not exist`);
  }
  console.log(`${file}: ${references.length} paths exist`);
}

function checkIosFonts(): void {
  for (const file of ['ios/Holt/Info.plist', 'ios/Holt.xcodeproj/project.pbxproj']) {
    for (const font of readdirSync(path.join(APP_DIRECTORY, 'assets/fonts'))) {
      assert(readAppFile(file).includes(font), `${file} does not list the font ${font}`);
    }
  }
}

await checkAutolinking();
PLATFORMS.forEach(checkCodegen);
checkPaths('android/settings.gradle', 'android', /includeBuild\(["'](.+?)["']\)/g);
checkPaths('android/app/build.gradle', 'android/app', /file\("(.+?)"\)/g);
checkPaths('ios/Holt.xcodeproj/project.pbxproj', 'ios', /path = "?((?:Holt|\.\.)\/[^";]+)/g);
checkIosFonts();
