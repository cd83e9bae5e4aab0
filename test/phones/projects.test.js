import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { appPath, appRequire, reactNativeCli, readAppFile } from './mobileApp.js';

const ANDROID_MAIN = 'android/app/src/main';

const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const filesIn = (folder, extension) => readdirSync(appPath(folder), { recursive: true })
  .filter((file) => file.endsWith(extension));
const readPlist = (name) => readAppFile('ios/Bagwright', name).replace(/>\s+</g, '><');

const { name: componentName } = appRequire('./app.json');
const appPackage = appRequire('./package.json');

let autolinking;
beforeAll(async () => {
  autolinking = JSON.parse((await reactNativeCli(['config'])).stdout);
});

test('the app and React Native share one React, since a second copy breaks every hook', () => {
  const reactNativeRequire = createRequire(appRequire.resolve('react-native/package.json'));
  expect(reactNativeRequire.resolve('react')).toBe(appRequire.resolve('react'));
});

test('every native library is linked on both platforms', () => {
  const libraries = Object.values(autolinking.dependencies);
  expect(libraries.length).toBeGreaterThan(0);
  expect(libraries.filter(({ platforms }) => !platforms.android || !platforms.ios)).toEqual([]);
});

describe('Android', () => {
  const manifest = readAppFile(ANDROID_MAIN, 'AndroidManifest.xml');

  test('starts the registered component, under the app id', () => {
    expect(autolinking.project.android.applicationId).toBe('com.bagwright.app');
    expect(readAppFile(ANDROID_MAIN, 'java/com/bagwright/app/MainActivity.kt'))
      .toContain(`getMainComponentName(): String = "${componentName}"`);
  });

  test.each(['android/settings.gradle', 'android/app/build.gradle'])('the paths in %s exist', (script) => {
    const paths = captures(readAppFile(script), /["']((?:\$rootDir\/)?\.\.\/[^"'%]+)/g)
      .map((found) => appPath(path.dirname(script), found.replace('$rootDir', appPath('android'))));
    expect(paths.length).toBeGreaterThan(0);
    expect(paths.filter((found) => !existsSync(found))).toEqual([]);
  });

  test('every resource that is referred to exists', () => {
    const files = filesIn(`${ANDROID_MAIN}/res`, '.xml');
    const xml = manifest + files.map((file) => readAppFile(ANDROID_MAIN, 'res', file)).join('');
    const defined = [
      ...files.map((file) => `${file.match(/^[a-z]+/)}/${path.parse(file).name}`),
      ...[...xml.matchAll(/<(\w+) name="([\w.]+)"/g)].map(([, type, name]) => `${type}/${name}`),
    ];
    // Names that start with abc_ are AppCompat's.
    expect(defined).toEqual(expect.arrayContaining(captures(xml, /@(\w+\/(?!abc_)[\w.]+)/g)));
  });

  test('the app and its linked libraries ask only for the internet', () => {
    const libraryManifests = Object.values(autolinking.dependencies)
      .map(({ platforms }) => readAppFile(platforms.android.sourceDir, 'src/main/AndroidManifest.xml'));
    expect(captures(manifest + libraryManifests.join(''), /<uses-permission[^>]*name="([^"]+)"/g))
      .toEqual(['android.permission.INTERNET']);
  });

  test('the database of bags is left out of backups and device transfers', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    const [rules] = captures(manifest, /dataExtractionRules="@([^"]+)"/g);
    expect(readAppFile(ANDROID_MAIN, `res/${rules}.xml`))
      .toMatch(/<device-transfer>.*<exclude domain="database" path="\.".*<\/device-transfer>/s);
  });
});

describe('iOS', () => {
  const project = readAppFile('ios/Bagwright.xcodeproj/project.pbxproj');
  const valuesOf = (setting) => [...new Set(captures(project, new RegExp(`${setting} = "?(.+?)"?;`, 'g')))];

  test('starts the registered component, under the app id and version', () => {
    expect(valuesOf('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['com.bagwright.app']);
    expect(valuesOf('MARKETING_VERSION')).toEqual([appPackage.version]);
    expect(readAppFile('ios/Bagwright/AppDelegate.swift')).toContain(`withModuleName: "${componentName}"`);
  });

  test('copies the text fonts, and registers them with the icon font that its pod copies', () => {
    const textFonts = filesIn('assets/fonts', '.ttf');
    const [registered] = captures(readPlist('Info.plist'), /UIAppFonts<\/key><array>(.*?)<\/array>/g);
    expect(new Set(captures(project, /(\S+\.ttf) in Resources \*\/,/g))).toEqual(new Set(textFonts));
    expect(new Set(captures(registered, /<string>(.+?)</g))).toEqual(new Set([...textFonts, 'Ionicons.ttf']));
  });

  test('asks for no permission, and declares only unlinked usage events', () => {
    const privacy = readPlist('PrivacyInfo.xcprivacy');
    expect(readPlist('Info.plist')).not.toContain('UsageDescription');
    expect(captures(privacy, /<string>NSPrivacyCollectedDataType(\w+)/g))
      .toEqual(['ProductInteraction', 'PurposeAnalytics']);
    expect(captures(privacy, /NSPrivacy(\w+)<\/key><false\/>/g))
      .toEqual(['CollectedDataTypeLinked', 'CollectedDataTypeTracking', 'Tracking']);
  });

  test('the store icon is 1024 pixels square with no alpha channel', () => {
    const folder = 'ios/Bagwright/Images.xcassets/AppIcon.appiconset';
    const { filename } = appRequire(`./${folder}/Contents.json`).images.find((image) => !image.appearances);
    const png = readFileSync(appPath(folder, filename));
    const PNG_RGB = 2;
    expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] })
      .toEqual({ width: 1024, height: 1024, colorType: PNG_RGB });
  });
});
