import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../scripts/expo-cli';

function readRepositoryFile(relativePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

function readInfoString(key: string): string | undefined {
  const pattern = new RegExp(`<key>${key}</key>\\s*<string>(.*)</string>`);
  return pattern.exec(readRepositoryFile('frontend/ios/Endleaf/Info.plist'))?.[1];
}

/** iOS finds the class by name at launch, so no compiler reports a missing or renamed one. */
export function checkSceneDelegate(): string {
  const className = readInfoString('UISceneDelegateClassName');
  const source = readRepositoryFile('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift');
  if (!source.includes(`@objc(${className})`))
    throw new Error(`Info.plist does not name Expo's scene delegate: className=${className}`);
  return `Info.plist names the scene delegate ${className}`;
}

/** Crash reports carry the package's version, and the stores show the projects'. */
export function checkAppVersions(): string {
  const { version } = JSON.parse(readRepositoryFile('frontend/package.json')) as { version: string };
  const iosVersion = readInfoString('CFBundleShortVersionString');
  const buildScript = readRepositoryFile('frontend/android/app/build.gradle');
  const androidVersion = /versionName "(.*)"/.exec(buildScript)?.[1];
  if (iosVersion !== version || androidVersion !== version)
    throw new Error(`Versions differ: package=${version}, android=${androidVersion}, ios=${iosVersion}`);
  return `Both projects have version ${version}`;
}
