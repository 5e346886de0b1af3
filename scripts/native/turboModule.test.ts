import {captures, readText} from './files';
import {runCodegen} from './reactNativeCli';

const shim = readText('ios/RunningStatistics/Bridge/RCTRunBridge.mm');
const swift = readText('ios/RunningStatistics/Bridge/RunBridgeCore.swift');
const OBJC_TYPES = {
  '[String]': 'NSArray*',
  String: 'NSString*',
  Double: 'double',
};

const blockOf = (text, opening) => text.split(opening)[1].split('@end')[0];

/** Such as "readHeartRateSeries:(double) end:(double) ...". */
const signature = parts =>
  parts.map(([label, type]) => `${label}:(${type})`).join(' ');

const objcMethods = block =>
  captures(block, /^[-+] \(void\)([^;{]+)/gm)
    .map(method =>
      signature(
        [...method.matchAll(/(\w+):\(([^)]+)\)/g)].map(([, label, type]) => [
          label,
          type.replace(/<.*>|\s/g, ''),
        ]),
      ),
    )
    .sort();

const swiftMethods = () =>
  [...swift.matchAll(/@objc\(([\w:]+):\)\s+public static func \w+\(([^)]+)\)/g)]
    .map(([, selector, parameters]) => {
      const labels = selector.split(':');
      const types = captures(parameters, /: (?:@escaping )?([\w[\]]+)/g);
      return signature(types.map((t, i) => [labels[i], OBJC_TYPES[t] ?? t]));
    })
    .sort();

let codegen;
let specMethods;
beforeAll(() => {
  codegen = runCodegen();
  specMethods = objcMethods(
    blockOf(codegen.specHeader, '@protocol NativeRunBridgeSpec'),
  );
});

it('implements the generated protocol in Objective-C++', () => {
  expect(specMethods).not.toEqual([]);
  expect(objcMethods(blockOf(shim, '@implementation RCTRunBridge'))).toEqual(
    specMethods,
  );
});

// The compiler cannot compare these two: a mismatch would crash at the call.
it('declares the Swift methods as Swift defines them', () => {
  expect(objcMethods(blockOf(shim, '@interface RunBridgeCore'))).toEqual(
    specMethods,
  );
  expect(swift).toContain('@objc(RunBridgeCore)');
  expect(swiftMethods()).toEqual(specMethods);
});

it('forwards each method to its namesake', () => {
  const forwarded = captures(
    shim,
    /^- \(void\)(\w+):[^{]+\{\s+\[RunBridgeCore \1:/gm,
  );
  expect(forwarded.sort()).toEqual(specMethods.map(m => m.split(':')[0]));
});

it('is registered under the name that JavaScript asks for', () => {
  const [name] = captures(
    readText('src/native/NativeRunBridge.ts'),
    /getEnforcing<Spec>\('(\w+)'\)/g,
  );
  expect(codegen.moduleProviders).toContain(`@"${name}": @"RCTRunBridge"`);
  expect(shim).toContain(`return @"${name}";`);
});
