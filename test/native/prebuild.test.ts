import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_DIRECTORY, runExpo } from './runExpo';

const PREBUILD_TIMEOUT_MS = 300_000;

let projectDirectory: string;
let manifest: string;
let infoPlist: string;

/** Removes the whitespace between tags. */
function readGeneratedXml(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8').replace(/>\s+</g, '><');
}

function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

function readPlistArray(key: string) {
  const [elements = ''] = listMatches(
    infoPlist,
    RegExp(`<key>${key}</key><array>(.*?)</array>`, 'g'),
  );
  return listMatches(elements, /<string>(.*?)<\/string>/g);
}

/** The launcher modules import native modules, so their tables are read as text. */
function listLauncherValues(fileName: string, property: string) {
  const filePath = path.join(REPOSITORY_DIRECTORY, 'src/services/externalPlayers', fileName);
  const values = listMatches(readFileSync(filePath, 'utf8'), RegExp(`${property}: '(.+?)'`, 'g'));
  if (values.length === 0) {
    throw new Error(`${fileName} has no ${property} property`);
  }
  return values;
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'yagi-prebuild-'));
  for (const entry of ['app.json', 'package.json', 'src/assets']) {
    cpSync(path.join(REPOSITORY_DIRECTORY, entry), path.join(projectDirectory, entry), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);
  manifest = readGeneratedXml('android/app/src/main/AndroidManifest.xml');
  infoPlist = readGeneratedXml('ios/Yagi/Info.plist');
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android manifest', () => {
  it('allows plain HTTP', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="true"');
  });

  it('queries the package of each external player', () => {
    expect(listMatches(manifest, /<package android:name="(.+?)"/g)).toEqual(
      listLauncherValues('androidLaunchers.ts', 'packageName'),
    );
  });

  it('supports picture-in-picture', () => {
    expect(manifest).toContain('android:supportsPictureInPicture="true"');
  });

  it('does not lock the orientation', () => {
    expect(manifest).toContain('android:screenOrientation="unspecified"');
  });

  it('disables backup, which cannot restore the passwords', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  it('requests only the internet permission', () => {
    const requestPattern = /<uses-permission android:name="([^"]+)"(?![^>]*tools:node="remove")/g;
    const permissions = listMatches(manifest, requestPattern);

    expect(permissions).toEqual(['android.permission.INTERNET']);
  });
});

describe('the iOS Info.plist', () => {
  it('allows plain HTTP, without a key that overrides it', () => {
    expect(infoPlist).toContain(
      '<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><true/></dict>',
    );
  });

  it('explains the local network prompt', () => {
    expect(infoPlist).toContain(
      '<key>NSLocalNetworkUsageDescription</key><string>Yagi connects to your TV server',
    );
  });

  it('queries the scheme of each external player', () => {
    expect(readPlistArray('LSApplicationQueriesSchemes')).toEqual(
      listLauncherValues('iosLaunchers.ts', 'scheme'),
    );
  });

  it('has the background mode that picture-in-picture needs', () => {
    expect(readPlistArray('UIBackgroundModes')).toEqual(['audio']);
  });

  it.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    'lists four orientations in %s',
    key => {
      expect(readPlistArray(key)).toHaveLength(4);
    },
  );

  it('is dark only', () => {
    expect(infoPlist).toContain('<key>UIUserInterfaceStyle</key><string>Dark</string>');
  });

  it('requests only the local network permission', () => {
    expect(listMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>/g)).toEqual([
      'NSLocalNetworkUsageDescription',
    ]);
  });
});
