import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {captures, filesIn, readText, ROOT} from './files';
import {
  buildOf,
  filePaths,
  filesOf,
  objectOf,
  objects,
  phasesOf,
  PROJECT,
  targetNamed,
  targets,
} from './xcodeProject';

const APP = 'RunningStatistics';
const TARGETS = [
  {
    name: APP,
    folders: ['RunningStatistics', 'Shared'],
    idSuffix: '',
    sdk: 'iphoneos',
    embeds: [
      ['RunningWidgets', 13],
      ['RunningWatch', 16],
    ],
  },
  {
    name: 'RunningWidgets',
    folders: ['Widgets', 'Glances', 'Shared'],
    idSuffix: '.widgets',
    sdk: 'iphoneos',
    embeds: [],
  },
  {
    name: 'RunningWatch',
    folders: ['Watch', 'Shared'],
    idSuffix: '.watchkitapp',
    sdk: 'watchos',
    embeds: [['RunningComplications', 13]],
  },
  {
    name: 'RunningComplications',
    folders: ['Complications', 'Glances', 'Shared'],
    idSuffix: '.watchkitapp.widgets',
    sdk: 'watchos',
    embeds: [],
  },
];
const SOURCE = /\.(swift|mm?)$/;
const OWN_IDS = {DEVELOPMENT_TEAM: 'TEAM', APP_BUNDLE_ID: 'org.own.runs'};

const exists = file => existsSync(path.join(ROOT, file));
const inFolders = (folders, pattern) =>
  folders.flatMap(folder => filesIn(`ios/${folder}`, pattern)).sort();

describe('the project file', () => {
  it('defines every object it mentions, and uses every one it defines', () => {
    const text = readText(`${PROJECT}/project.pbxproj`);
    const mentions = captures(text, /\b([0-9A-F]{24})\b/g);
    expect(mentions.filter(id => !objects[id])).toEqual([]);
    expect(
      Object.keys(objects).filter(
        id => mentions.indexOf(id) === mentions.lastIndexOf(id),
      ),
    ).toEqual([]);
  });

  it('refers only to files that exist', () => {
    const own = [...filePaths.values()].filter(f => !f.startsWith('ios/Pods/'));
    expect(own).toContain('ios/Config.xcconfig');
    expect(own.filter(file => !exists(file))).toEqual([]);
  });

  it('has the four targets, which compile every source between them', () => {
    expect(targets.map(target => target.name).sort()).toEqual(
      TARGETS.map(target => target.name).sort(),
    );
    const compiled = targets.flatMap(t => filesOf(t, 'PBXSourcesBuildPhase'));
    expect(new Set(compiled)).toEqual(new Set(filesIn('ios', SOURCE)));
  });

  it.each([APP, 'RunningWatch'])('shares a scheme that builds %s', name => {
    const scheme = readText(
      `${PROJECT}/xcshareddata/xcschemes/${name}.xcscheme`,
    );
    const built = captures(scheme, /BlueprintIdentifier = "(\w+)"/g);
    expect(new Set(built.map(id => objectOf(id).name))).toEqual(
      new Set([name]),
    );
  });
});

describe.each(TARGETS)('$name', ({name, folders, idSuffix, sdk, embeds}) => {
  const target = targetNamed(name);

  it('compiles the sources of its folders, with one entry point', () => {
    const sources = filesOf(target, 'PBXSourcesBuildPhase');
    expect(sources).toEqual(inFolders(folders, SOURCE));
    expect(sources.filter(f => /^@main$/m.test(readText(f)))).toHaveLength(1);
  });

  it('ships the strings and assets of its folders', () => {
    expect(filesOf(target, 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining(inFolders(folders, /\.(strings|xcassets)$/)),
    );
  });

  it('embeds its parts, and builds them first', () => {
    const embedded = phasesOf(target, 'PBXCopyFilesBuildPhase').flatMap(phase =>
      phase.files.map(id => [
        targets.find(t => t.productReference === objectOf(id).fileRef).name,
        Number(phase.dstSubfolderSpec),
      ]),
    );
    expect(embedded).toEqual(embeds);
    expect(
      target.dependencies.map(id => objectOf(objectOf(id).target).name),
    ).toEqual(embeds.map(([part]) => part));
  });

  it.each(['Debug', 'Release'])(
    'takes team, ids and version from the xcconfig in %s',
    configuration => {
      const {setting, info, entitlements} = buildOf(target, configuration, {
        ...OWN_IDS,
        MARKETING_VERSION: '7.1',
        CURRENT_PROJECT_VERSION: '42',
      });
      expect(setting('DEVELOPMENT_TEAM')).toBe('TEAM');
      expect(setting('SDKROOT')).toBe(sdk);
      expect(info).toMatchObject({
        CFBundleIdentifier: `org.own.runs${idSuffix}`,
        CFBundleShortVersionString: '7.1',
        CFBundleVersion: '42',
        AppGroup: 'group.org.own.runs',
      });
      expect(entitlements).toEqual({
        'com.apple.security.application-groups': ['group.org.own.runs'],
        ...(name === APP && {
          'com.apple.developer.healthkit': true,
          'com.apple.developer.healthkit.background-delivery': true,
        }),
      });
    },
  );
});

describe('the iPhone app', () => {
  const app = targetNamed(APP);
  const {info} = buildOf(app, 'Release');

  // The other order makes Xcode report a dependency cycle.
  it('embeds before it runs its scripts', () => {
    const phases = phasesOf(app).map(phase => phase.isa);
    const afterCompiling = phases.indexOf('PBXSourcesBuildPhase');
    expect(phases.lastIndexOf('PBXCopyFilesBuildPhase')).toBeLessThan(
      phases.indexOf('PBXShellScriptBuildPhase', afterCompiling),
    );
  });

  it('ships and registers every font, with the licence', () => {
    const fonts = filesIn('assets/fonts', /\.ttf$/);
    expect(filesOf(app, 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining([...fonts, 'assets/fonts/OFL.txt']),
    );
    expect([...info.UIAppFonts].sort()).toEqual(
      fonts.map(font => path.basename(font)),
    );
  });

  it('keeps goals in backups', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('shows the component named in app.json', () => {
    expect(readText('ios/RunningStatistics/SceneDelegate.swift')).toContain(
      `withModuleName: "${JSON.parse(readText('app.json')).name}"`,
    );
  });

  it('is the companion of the watch app', () => {
    expect(
      buildOf(targetNamed('RunningWatch'), 'Release', OWN_IDS).info,
    ).toMatchObject({
      WKApplication: true,
      WKCompanionAppBundleIdentifier: 'org.own.runs',
    });
  });
});

describe('the asset catalogues', () => {
  it('hold every image they list', () => {
    const images = filesIn('ios', /Contents\.json$/).flatMap(file =>
      captures(readText(file), /"filename" ?: "(.+)"/g).map(image =>
        path.join(path.dirname(file), image),
      ),
    );
    expect(images).not.toEqual([]);
    expect(images.filter(image => !exists(image))).toEqual([]);
  });

  // App Store Connect refuses an icon with an alpha channel.
  it.each(['RunningStatistics', 'Watch'])(
    'give %s an opaque 1024 px icon',
    folder => {
      const icon = `ios/${folder}/Assets.xcassets/AppIcon.appiconset/icon.png`;
      const png = readFileSync(path.join(ROOT, icon));
      const RGB = 2;
      expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([
        1024,
        1024,
        RGB,
      ]);
    },
  );
});
