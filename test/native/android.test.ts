import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { listProjectFiles, readProjectFile, resolveProjectPath } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const XML_PATHS = listProjectFiles(MAIN_DIRECTORY, /\.xml$/);

function parseXml(relativePath) {
  const parser = new XMLParser({
    attributeNamePrefix: '',
    ignoreAttributes: false,
    removeNSPrefix: true,
  });
  return parser.parse(readProjectFile(`${MAIN_DIRECTORY}/${relativePath}`));
}

function listDefinedResources() {
  return listProjectFiles(`${MAIN_DIRECTORY}/res`, /\.\w+$/).flatMap((filePath) => {
    const { dir, name } = path.parse(filePath);
    const [resourceType] = path.basename(dir).split('-');
    if (resourceType !== 'values') {
      return `@${resourceType}/${name}`;
    }
    const definitions = readProjectFile(filePath).matchAll(/<(color|string|style) name="(\w+)"/g);
    return [...definitions].map(([, valueType, valueName]) => `@${valueType}/${valueName}`);
  });
}

const { manifest } = parseXml('AndroidManifest.xml');
const { application } = manifest;
const permissionNames = manifest['uses-permission']
  .filter(({ node }) => node !== 'remove')
  .map(({ name }) => name);

test.each(XML_PATHS)('%s is well-formed', (xmlPath) => {
  expect(XMLValidator.validate(readProjectFile(xmlPath))).toBe(true);
});

test('every referenced resource exists', () => {
  // AppCompat defines the resources with the prefix abc_.
  const references = XML_PATHS.flatMap(
    (xmlPath) => readProjectFile(xmlPath).match(/@\w+\/(?!abc_)\w+/g) ?? [],
  );

  expect(references).toContain('@mipmap/ic_launcher');
  expect(listDefinedResources()).toEqual(expect.arrayContaining(references));
});

test('resource shrinking keeps the notification icon and sounds', () => {
  const { resources } = parseXml('res/raw/org_kerteriz_app_keep.xml');

  expect(resources.keep).toBe('@drawable/ic_notification,@raw/alarm,@raw/offer');
});

test.each(listProjectFiles('src/assets/fonts', /\.ttf$/))(
  '%s has an identical asset',
  (fontPath) => {
    const asset = readFileSync(
      resolveProjectPath(`${MAIN_DIRECTORY}/assets/fonts/${path.basename(fontPath)}`),
    );

    expect(asset.equals(readFileSync(resolveProjectPath(fontPath)))).toBe(true);
  },
);

test.each([
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'POST_NOTIFICATIONS',
])('the manifest declares %s', (permissionName) => {
  expect(permissionNames).toContain(`android.permission.${permissionName}`);
});

test('the manifest omits CAMERA, which the image picker would then require', () => {
  expect(permissionNames).not.toContain('android.permission.CAMERA');
});

test("the manifest replaces the shortService type of Notifee's service", () => {
  expect(application.service).toMatchObject({
    foregroundServiceType: 'location|specialUse',
    name: 'app.notifee.core.ForegroundService',
    replace: 'android:foregroundServiceType',
  });
});

test('backups are disabled', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes app data', (section) => {
  const rules = parseXml('res/xml/data_extraction_rules.xml')['data-extraction-rules'];

  expect(rules[section].exclude.map(({ domain }) => domain)).toEqual([
    'database',
    'external',
    'file',
    'root',
    'sharedpref',
  ]);
});

test("cleartext follows React Native's placeholder, which is false in release", () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

test('the release build type uses the release signing config', () => {
  expect(readProjectFile('android/app/build.gradle')).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/,
  );
});

test('the activity handles kerteriz:// links', () => {
  expect(application.activity['intent-filter']).toContainEqual(
    expect.objectContaining({ data: { scheme: 'kerteriz' } }),
  );
});
