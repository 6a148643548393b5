import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { XMLValidator } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';
import sharp from 'sharp';

import { listProjectFiles, readProjectFile, resolveProjectPath } from './projectFiles';

const APP_DIRECTORY = 'ios/Kerteriz';
const FONT_NAMES = listProjectFiles('src/assets/fonts', /\.ttf$/).map((fontPath) =>
  path.basename(fontPath),
);

const projectText = readProjectFile('ios/Kerteriz.xcodeproj/project.pbxproj');
const objectsById = parseXcodeProject(projectText).objects;
const infoPlist = parsePlist(readProjectFile(`${APP_DIRECTORY}/Info.plist`));

function listObjects(objectType) {
  return Object.values(objectsById).filter(({ isa }) => isa === objectType);
}

function readLocalizedStrings(locale) {
  const text = readProjectFile(`${APP_DIRECTORY}/${locale}.lproj/InfoPlist.strings`);
  return Object.fromEntries(
    [...text.matchAll(/^"(\w+)" = "([^"]+)";$/gm)].map(([, key, value]) => [key, value]),
  );
}

describe('the Xcode project', () => {
  test('defines every object ID that it references', () => {
    expect(new Set(projectText.match(/\b[0-9A-F]{24}\b/g))).toEqual(
      new Set(Object.keys(objectsById)),
    );
  });

  // `pod install` generates the xcconfig files.
  const referencedPaths = listObjects('PBXFileReference')
    .filter((file) => file.sourceTree === '<group>' && !file.path.endsWith('.xcconfig'))
    .map((file) => file.path);

  test.each(referencedPaths)('references an existing %s', (filePath) => {
    expect(existsSync(resolveProjectPath(`ios/${filePath}`))).toBe(true);
  });

  test.each([
    ...FONT_NAMES,
    'alarm.wav',
    'offer.wav',
    'InfoPlist.strings',
    'PrivacyInfo.xcprivacy',
  ])('bundles %s', (fileName) => {
    const [buildPhase] = listObjects('PBXResourcesBuildPhase');
    const resourceNames = buildPhase.files.map((id) => objectsById[objectsById[id].fileRef].name);

    expect(resourceNames).toContain(fileName);
  });

  test.each(['Debug', 'Release'])(
    'signs %s with the time-sensitive entitlement',
    (configurationName) => {
      const configuration = listObjects('XCBuildConfiguration').find(
        ({ buildSettings, name }) => name === configurationName && buildSettings.PRODUCT_NAME,
      );
      const entitlements = parsePlist(
        readProjectFile(`ios/${configuration.buildSettings.CODE_SIGN_ENTITLEMENTS}`),
      );

      expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
    },
  );
});

describe('Info.plist', () => {
  test('allows no cleartext', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('declares location as the only background mode', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('registers kerteriz:// links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['kerteriz']);
  });

  test('registers every font', () => {
    expect(infoPlist.UIAppFonts).toEqual(FONT_NAMES);
  });

  test('has the same usage descriptions as the English localization', () => {
    const usageDescriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(readLocalizedStrings('en')).toEqual({
      ...Object.fromEntries(usageDescriptions),
      dispatch: infoPlist.NSLocationTemporaryUsageDescriptionDictionary.dispatch,
    });
  });

  test('has a Turkish translation of every usage description', () => {
    expect(Object.keys(readLocalizedStrings('tr'))).toEqual(
      Object.keys(readLocalizedStrings('en')),
    );
  });
});

test.each(listProjectFiles(APP_DIRECTORY, /\.(entitlements|plist|storyboard|xcprivacy)$/))(
  '%s is well-formed',
  (xmlPath) => {
    expect(XMLValidator.validate(readProjectFile(xmlPath))).toBe(true);
  },
);

test.each(['applicationSupportDirectory', 'documentDirectory'])(
  'AppDelegate excludes %s from backups',
  (directory) => {
    expect(readProjectFile(`${APP_DIRECTORY}/AppDelegate.swift`)).toContain(
      `excludeFromBackup(.${directory})`,
    );
  },
);

test('the app icon has no alpha channel, which the App Store rejects', async () => {
  const iconPath = resolveProjectPath(
    `${APP_DIRECTORY}/Images.xcassets/AppIcon.appiconset/AppIcon.png`,
  );

  expect(await sharp(iconPath).metadata()).toMatchObject({
    hasAlpha: false,
    height: 1024,
    width: 1024,
  });
});
