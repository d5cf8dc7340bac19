/** Exports the production bundles, prints their sizes and fails if one contains dev/ or test/. */
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_DIRECTORY, runExpo } from './runExpo';

const PLATFORMS = ['android', 'ios'];
const APP_SOURCE_PATH = '/src/App.tsx';
const TOOLING_SOURCE_PATTERN = /^\/(dev|test)\//;

/** The Hermes compiler has no binary for Linux on Arm. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform: string, outputDirectory: string): void {
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const sourcePaths: string[] = readJson(`${bundlePath}.map`).sources;
  if (!sourcePaths.includes(APP_SOURCE_PATH)) {
    throw new Error(`The ${platform} source map does not list ${APP_SOURCE_PATH}`);
  }
  const toolingPaths = sourcePaths.filter(sourcePath => TOOLING_SOURCE_PATTERN.test(sourcePath));
  if (toolingPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${toolingPaths.join(', ')}`);
  }
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  const format = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'JavaScript';
  console.log(`${platform}: ${megabytes} MB of ${format}, ${sourcePaths.length} modules`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'yagi-export-'));
try {
  const formatArgs = CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'];
  runExpo(
    ['export', '--source-maps', '--output-dir', outputDirectory, ...formatArgs],
    REPOSITORY_DIRECTORY,
  );
  PLATFORMS.forEach(platform => checkBundle(platform, outputDirectory));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
