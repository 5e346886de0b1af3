import {spawnSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {ROOT} from './files';

/** Returns what the command printed; throws with its errors when it fails. */
export function reactNative(...args: string[]): string {
  const cli = path.join(ROOT, 'node_modules/react-native/cli.js');
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    [cli, ...args, '--platform', 'ios'],
    {cwd: ROOT, encoding: 'utf8'},
  );
  if (status !== 0) {
    // Codegen prints its errors on stdout.
    throw new Error(`react-native ${args[0]} failed:\n${stdout}${stderr}`);
  }
  return stdout;
}

export function inTempFolder<T>(work: (folder: string) => T): T {
  const folder = mkdtempSync(path.join(tmpdir(), 'running-statistics-'));
  try {
    return work(folder);
  } finally {
    rmSync(folder, {recursive: true, force: true});
  }
}

/** What `pod install` would generate for the app's own Turbo Module. */
export function runCodegen() {
  return inTempFolder(folder => {
    reactNative('codegen', '--outputPath', folder);
    const generated = path.join(folder, 'build/generated/ios/ReactCodegen');
    const read = (file: string) =>
      readFileSync(path.join(generated, file), 'utf8');
    return {
      specHeader: read('RunningStatisticsSpec/RunningStatisticsSpec.h'),
      moduleProviders: read('RCTModuleProviders.mm'),
    };
  });
}
