// Reads the output of `npm run export:native`.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const readJson = (path) => JSON.parse(readFileSync(join('dist', path), 'utf8'));
const getByteCount = (path) => statSync(join('dist', path)).size;

describe.each(['ios', 'android'])('the %s export', (platform) => {
  const { bundle: bundlePath, assets } = readJson('metadata.json').fileMetadata[platform];

  test('has a Hermes bundle under 6 MB', () => {
    expect(getByteCount(bundlePath)).toBeLessThan(6_000_000);
  });

  test('has assets under 12 MB', () => {
    expect(assets.reduce((byteCount, { path }) => byteCount + getByteCount(path), 0)).toBeLessThan(
      12_000_000,
    );
  });

  test('bundles no directory but assets, node_modules and src', () => {
    const { sources } = readJson(`${bundlePath}.map`);

    const directoryNames = sources.flatMap((path) => /^\/([^/]+)\//.exec(path)?.[1] ?? []);

    expect([...new Set(directoryNames)].sort()).toEqual(['assets', 'node_modules', 'src']);
  });
});
