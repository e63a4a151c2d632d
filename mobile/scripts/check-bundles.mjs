// Fails when an exported bundle is too large, or holds a module from a dev/ directory or a test file.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE = /(^|\/)(dev|tests)\/|\.test\./;
// Linux on Arm has no Hermes compiler. There, the limit is the script that compiles to about 6 MB.
const MAX_BYTES_BY_EXTENSION = { '.hbc': 6_000_000, '.js': 5_100_000 };

function findBundlePath(platform) {
  const directory = `dist/_expo/static/js/${platform}`;
  const fileNames = readdirSync(directory).filter((fileName) => !fileName.endsWith('.map'));
  assert.equal(fileNames.length, 1, `${directory} does not hold exactly one bundle.`);
  return path.join(directory, fileNames[0]);
}

function checkSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`));
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  assert.ok(
    projectSources.some((source) => source.endsWith('src/app-root.tsx')),
    `The source map of ${bundlePath} does not list src/app-root.tsx.`,
  );
  assert.deepEqual(
    projectSources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `${bundlePath} holds development code.`,
  );
  console.log(`${bundlePath}: ${projectSources.length} project modules, none from dev/`);
}

function checkSize(bundlePath) {
  const { size } = statSync(bundlePath);
  const maxBytes = MAX_BYTES_BY_EXTENSION[path.extname(bundlePath)];
  assert.ok(size <= maxBytes, `${bundlePath} has ${size} bytes. The limit is ${maxBytes}.`);
  console.log(`${bundlePath}: ${size} of at most ${maxBytes} bytes`);
}

for (const bundlePath of ['ios', 'android'].map(findBundlePath)) {
  checkSources(bundlePath);
  checkSize(bundlePath);
}
