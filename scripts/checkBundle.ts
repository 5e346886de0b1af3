import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {readText, ROOT} from './native/files';
import {inTempFolder, reactNative, runCodegen} from './native/reactNativeCli';

const MAX_BYTECODE_BYTES = 5_500_000;
const NOT_FOR_THE_PHONE =
  /^(preview|testing|bench)\/|(^|\/)node_modules\/react-native-web\//;
const HERMESC: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const bytes = (count: number) => `${count.toLocaleString('en')} bytes`;

function checkModules(sourceMap: string): string {
  const {sources} = JSON.parse(readFileSync(sourceMap, 'utf8')) as {
    sources: string[];
  };
  const modules = sources.map(source =>
    path.relative(ROOT, source).replaceAll(path.sep, '/'),
  );
  // Paths in another form would let everything pass.
  if (!modules.includes('index.js')) {
    throw new Error('The source map does not list index.js.');
  }
  const strays = modules.filter(module => NOT_FOR_THE_PHONE.test(module));
  if (strays.length > 0) {
    throw new Error(`Development code is in the bundle:\n${strays.join('\n')}`);
  }
  return `Bundle: ${modules.length} modules, none of them development code`;
}

function checkBytecode(bundle: string): string {
  const binary = HERMESC[process.platform];
  if (!binary || (process.platform === 'linux' && process.arch !== 'x64')) {
    return 'Bytecode: NOT CHECKED, because hermesc has no build for this machine';
  }
  const bytecode = `${bundle}.hbc`;
  execFileSync(
    path.join(ROOT, 'node_modules/hermes-compiler/hermesc', binary),
    ['-emit-binary', '-O', '-w', '-out', bytecode, bundle],
    {stdio: 'pipe'},
  );
  const {size} = statSync(bytecode);
  const line = `Bytecode: ${bytes(size)}; the limit is ${bytes(MAX_BYTECODE_BYTES)}`;
  if (size >= MAX_BYTECODE_BYTES) {
    throw new Error(line);
  }
  return line;
}

function checkCodegen(): string {
  if (!runCodegen().specHeader.includes('@protocol NativeRunBridgeSpec')) {
    throw new Error('Codegen made no protocol for the RunBridge module.');
  }
  return 'Codegen: the RunBridge protocol is generated';
}

function checkAutolinking(): string {
  const {dependencies} = JSON.parse(reactNative('config')) as {
    dependencies: Record<string, {platforms: {ios?: {podspecPath: string}}}>;
  };
  const declared = Object.keys(
    JSON.parse(readText('package.json')).dependencies,
  );
  const withPod = declared.filter(name =>
    readdirSync(path.join(ROOT, 'node_modules', name)).some(file =>
      file.endsWith('.podspec'),
    ),
  );
  // The HealthKit pod needs these two, and only direct dependencies are linked.
  const needed = new Set([
    ...withPod,
    '@react-native-healthkit/core',
    'react-native-nitro-modules',
  ]);
  // The Podfile installs React Native itself.
  needed.delete('react-native');

  const unlinked = [...needed].filter(
    name => !dependencies[name]?.platforms.ios?.podspecPath,
  );
  if (unlinked.length > 0) {
    throw new Error(`Not autolinked: ${unlinked.join(', ')}`);
  }
  return `Autolinking: all ${needed.size} pods are linked`;
}

try {
  console.log(checkAutolinking());
  console.log(checkCodegen());
  inTempFolder(folder => {
    const bundle = path.join(folder, 'main.jsbundle');
    const sourceMap = `${bundle}.map`;
    // As in Xcode's release build, which leaves minifying to Hermes.
    reactNative(
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${sourceMap}`,
    );
    console.log(checkModules(sourceMap));
    console.log(checkBytecode(bundle));
  });
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
