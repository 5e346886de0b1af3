import ts from 'typescript';
import {SNAPSHOT_VERSION} from '../../src/models/snapshot';
import colors from '../../src/themes/colors.json';
import {captures, filesIn, readText} from './files';
import {parseSwift, structsIn} from './swift';

const SWIFT_SNAPSHOT = 'ios/Shared/Snapshot.swift';
const SWIFT_TYPES = {
  string: 'String',
  Language: 'String',
  number: 'Double',
  Instant: 'Double',
};

function swiftTypeOf(node) {
  return ts.isArrayTypeNode(node)
    ? `[${swiftTypeOf(node.elementType)}]`
    : (SWIFT_TYPES[node.getText()] ?? node.getText());
}

function interfacesAsStructs(file) {
  const {statements} = ts.createSourceFile(
    file,
    readText(file),
    ts.ScriptTarget.Latest,
    true,
  );
  const fieldOf = ({name, type, questionToken}) => [
    name.text,
    swiftTypeOf(type) + (questionToken ? '?' : ''),
  ];
  return Object.fromEntries(
    statements
      .filter(ts.isInterfaceDeclaration)
      .map(({name, members}) => [
        name.text,
        Object.fromEntries(members.map(fieldOf)),
      ]),
  );
}

it.each(filesIn('ios', /\.swift$/))('%s parses', file => {
  const root = parseSwift(file);
  const errors = root
    .descendantsOfType('ERROR')
    .map(node => `line ${node.startPosition.row + 1}: ${node.text}`);
  expect(errors).toEqual([]);
  // A missing token leaves no error node.
  expect(root.hasError).toBe(false);
});

describe('the Swift snapshot', () => {
  it('has the fields and types of the TypeScript one', () => {
    const expected = interfacesAsStructs('src/models/snapshot.ts');
    expected.Snapshot.version = 'Int';
    expect(structsIn(SWIFT_SNAPSHOT)).toEqual(expected);
  });

  it('knows the version that the app publishes', () => {
    expect(captures(readText(SWIFT_SNAPSHOT), /knownVersion = (\d+)/g)).toEqual(
      [String(SNAPSHOT_VERSION)],
    );
  });
});

it("paints widgets and watch in the theme's colours", () => {
  const roles = [
    ...readText('ios/Shared/Palette.swift').matchAll(
      /(\w+) = Color\(rgb: dark \? 0x(\w+) : 0x(\w+)\)/g,
    ),
  ];
  expect(roles).not.toEqual([]);
  for (const [, role, dark, light] of roles) {
    expect([role, `#${dark}`, `#${light}`]).toEqual([
      role,
      colors.dark.roles[role],
      colors.light.roles[role],
    ]);
  }
});
