import Parser from 'tree-sitter';
import Swift from 'tree-sitter-swift';
import {readText} from './files';

const parser = new Parser();
parser.setLanguage(Swift as Parser.Language);

export function parseSwift(file: string): Parser.SyntaxNode {
  return parser.parse(readText(file)).rootNode;
}

/** Each struct's properties and their types, by struct name. */
export function structsIn(file: string) {
  const structs = parseSwift(file)
    .descendantsOfType('class_declaration')
    .filter(node => textOf(node, 'declaration_kind') === 'struct');
  return Object.fromEntries(
    structs.map(node => [textOf(node, 'name'), propertiesOf(node)]),
  );
}

function propertiesOf(struct: Parser.SyntaxNode) {
  return Object.fromEntries(
    struct
      .descendantsOfType('property_declaration')
      .map(property => [
        textOf(property, 'name'),
        property.descendantsOfType('type_annotation')[0]?.lastChild?.text,
      ]),
  );
}

function textOf(node: Parser.SyntaxNode, field: string): string {
  return node.childForFieldName(field)?.text ?? '';
}
