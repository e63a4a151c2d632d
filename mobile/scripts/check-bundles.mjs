// Fails when an exported bundle holds a module from a dev/ directory or a test file.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

const DEVELOPMENT_SOURCE = /(^|\/)(dev|tests)\/|\.test\./;

for (const platform of ['ios', 'android']) {
  const bundleDirectory = `dist/_expo/static/js/${platform}`;
  const projectSources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(`${bundleDirectory}/${fileName}`)).sources)
    .filter((source) => !source.includes('node_modules/'));

  assert.ok(
    projectSources.some((source) => source.endsWith('src/app-root.tsx')),
    `The source maps in ${bundleDirectory} do not list src/app-root.tsx.`,
  );
  assert.deepEqual(
    projectSources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `The ${platform} bundle holds development code.`,
  );
  console.log(`${platform}: ${projectSources.length} project modules, none from dev/`);
}
