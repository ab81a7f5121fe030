import {version} from '../../package.json';
import {bytesOf, captures, textOf} from './projectFiles';

const project = textOf('ios/Sfiora.xcodeproj/project.pbxproj');
const info = textOf('ios/Sfiora/Info.plist');

/** A setting's values in the Debug and Release configurations. */
function buildSetting(name) {
  return captures(project, new RegExp(`${name} = (.*);`, 'g'));
}

function plistArray(plist, key) {
  const [array] = captures(
    plist,
    new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 'gs'),
  );
  return captures(array, /<string>(.*)<\/string>/g);
}

test('both configurations are signed with the entitlements file', () => {
  expect(buildSetting('CODE_SIGN_ENTITLEMENTS')).toEqual([
    'Sfiora/Sfiora.entitlements',
    'Sfiora/Sfiora.entitlements',
  ]);
});

test('the entitlements allow NFC tag sessions', () => {
  const entitlements = textOf('ios/Sfiora/Sfiora.entitlements');

  expect(
    plistArray(entitlements, 'com.apple.developer.nfc.readersession.formats'),
  ).toEqual(['TAG']);
});

test('NFC hardware is optional', () => {
  expect(plistArray(info, 'UIRequiredDeviceCapabilities')).toEqual(['arm64']);
});

test('the app says why it uses NFC', () => {
  expect(info).toMatch(/NFCReaderUsageDescription<\/key>\s*<string>\w/);
});

test.each(['en', 'it'])('the project has every usage text in %s', language => {
  const path = `Sfiora/${language}.lproj/InfoPlist.strings`;

  const translated = captures(textOf(`ios/${path}`), /^"(\w+)" = ".+";$/gm);

  expect(translated).toEqual(captures(info, /<key>(\w+UsageDescription)</g));
  expect(project).toContain(`path = ${path};`);
});

test.each([
  'InfoPlist.strings',
  'PrivacyInfo.xcprivacy',
  'read_start.wav',
  'write_complete.wav',
])('the build copies %s into the app', file => {
  expect(captures(project, /(\S+) in Resources \*\/,/g)).toContain(file);
});

test('the icon font is registered', () => {
  expect(plistArray(info, 'UIAppFonts')).toEqual(['Ionicons.ttf']);
});

test('the App Store icon is 1024 pixels square, with no alpha channel', () => {
  const png = bytesOf(
    'ios/Sfiora/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );
  const rgb = 2;

  expect({
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colourType: png[25],
  }).toEqual({width: 1024, height: 1024, colourType: rgb});
});

test("the version is package.json's", () => {
  expect(buildSetting('MARKETING_VERSION')).toEqual([version, version]);
});
