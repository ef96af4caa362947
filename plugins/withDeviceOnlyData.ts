import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** The other permissions are blocked for all builds in app.json. Development needs this one. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

/** From Android 12, `allowBackup` alone leaves phone-to-phone transfer on. */
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

const IOS_LAUNCH_END = '    return super.application(application, didFinishLaunchingWithOptions';
const IOS_EXCLUSION = `    // Keep the database out of iCloud and computer backups.
    var databaseFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    try? databaseFolder.setResourceValues(noBackup)

`;

const withAndroidFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const files = {
        'release/AndroidManifest.xml': RELEASE_MANIFEST,
        'main/res/xml/data_extraction_rules.xml': EXTRACTION_RULES,
      };
      for (const [name, text] of Object.entries(files)) {
        const path = join(mod.modRequest.platformProjectRoot, 'app/src', name);
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, text);
      }
      return mod;
    },
  ]);

const withExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

const withIosExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(IOS_LAUNCH_END)) {
      throw new Error('AppDelegate has changed: the database cannot be excluded from backups.');
    }
    if (!contents.includes(IOS_EXCLUSION)) {
      mod.modResults.contents = contents.replace(IOS_LAUNCH_END, IOS_EXCLUSION + IOS_LAUNCH_END);
    }
    return mod;
  });

/** No network in a release, and no copy of the data in any backup. */
const withDeviceOnlyData: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidFiles, withExtractionRules, withIosExclusion]);

export default withDeviceOnlyData;
