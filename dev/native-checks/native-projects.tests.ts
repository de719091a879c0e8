import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../scripts/expo-cli';

function readRepositoryFile(relativePath: string) {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

function readInfoString(key: string) {
  const pattern = new RegExp(`<key>${key}</key>\\s*<string>(.*)</string>`);
  return pattern.exec(readRepositoryFile('frontend/ios/Endleaf/Info.plist'))?.[1];
}

// iOS finds the class by name at launch, so no compiler reports a missing or renamed one.
test("Info.plist names the installed Expo's scene delegate", () => {
  expect(
    readRepositoryFile('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
  ).toContain(`@objc(${readInfoString('UISceneDelegateClassName')})`);
});

test('both native projects have the version that crash reports carry', () => {
  const { version } = JSON.parse(readRepositoryFile('frontend/package.json'));
  expect(readInfoString('CFBundleShortVersionString')).toBe(version);
  expect(readRepositoryFile('frontend/android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
});
