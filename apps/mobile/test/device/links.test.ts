import { Linking } from 'react-native';

import { createLinks } from '../../src/native/device/links';
import type { Links } from '../../src/native/links';

async function readLaunchPaths(links: Links, launchUrl: string): Promise<string[]> {
  const paths: string[] = [];
  const launchUrlRead = Promise.resolve(launchUrl);
  jest.mocked(Linking.getInitialURL).mockReturnValue(launchUrlRead);
  links.subscribe(path => paths.push(path));
  await launchUrlRead;
  return paths;
}

it.each([
  ['holt://join/abc', ['/join/abc']],
  ['https://holt.example/join/abc', ['/join/abc']],
  ['https://holt.example.com/join/abc', []],
])('maps the launch URL %s to %j', async (launchUrl, expectedPaths) => {
  const links = createLinks('https://holt.example');

  expect(await readLaunchPaths(links, launchUrl)).toEqual(expectedPaths);
});

it('delivers a launch URL once', async () => {
  const links = createLinks('https://holt.example');
  await readLaunchPaths(links, 'holt://sign-in/abc');

  expect(await readLaunchPaths(links, 'holt://sign-in/abc')).toEqual([]);
});

it('delivers the launch URL of a later Android activity in the same process', async () => {
  const links = createLinks('https://holt.example');
  await readLaunchPaths(links, 'holt://sign-in/abc');

  expect(await readLaunchPaths(links, 'holt://join/def')).toEqual(['/join/def']);
});
