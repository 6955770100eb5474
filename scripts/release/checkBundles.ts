/** Asserts that the bundles in dist/native hold no development code and fit the size budget. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/native';
const MAX_TOTAL_BYTES = 12_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench|scripts)\/|\.test\.tsx?$/;

interface Metadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = readJson<Metadata>('metadata.json');
assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  assert.ok(
    sources.includes('/src/registerApp.tsx'),
    `the ${platform} source map lacks /src/registerApp.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );

  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const totalBytes = [...filePaths].reduce(
    (sum, filePath) => sum + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
    0,
  );
  console.log(
    `${platform}: bundle and assets are ${(totalBytes / 1e6).toFixed(2)} MB, without development code.`,
  );
  assert.ok(
    totalBytes <= MAX_TOTAL_BYTES,
    `${platform} totalBytes ${totalBytes} exceeds ${MAX_TOTAL_BYTES}`,
  );
}
