import {StringDecoder} from 'node:string_decoder';
import {SaxesParser} from 'saxes';
import type {Attributes} from './values';

/** The text is not well-formed XML. */
export class XmlError extends Error {}

export interface XmlReader {
  /** The root has depth 1. */
  open(name: string, attributes: Attributes, depth: number, line: number): void;
  close?(name: string, depth: number): void;
  text?(text: string): void;
  /** Asked after each chunk, to stop early. */
  isDone?(): boolean;
}

/** Streams UTF-8 XML through a reader. The DTD is skipped, so no entity is expanded. */
export async function readXml(
  chunks: AsyncIterable<Buffer>,
  reader: XmlReader,
): Promise<void> {
  const parser = new SaxesParser();
  const decoder = new StringDecoder('utf8');
  let depth = 0;
  let hasEnded = false;
  let repeatsAttribute = false;
  const damage = (cause: string) =>
    new XmlError(
      hasEnded
        ? `cut off at line ${parser.line}; copy or export it again`
        : `not valid UTF-8 XML at line ${parser.line}: ${cause}`,
    );

  parser.on('error', ({message}) => {
    const cause = message.replace(/^\d+:\d+: |\.$/g, '');
    repeatsAttribute = cause.startsWith('duplicate attribute');
    if (!repeatsAttribute) {
      throw damage(cause);
    }
  });
  parser.on('opentag', ({name, attributes}) => {
    // The dates of a statistic are not read, so a repeated one does no harm.
    if (repeatsAttribute && name !== 'WorkoutStatistics') {
      throw damage(`${name} repeats an attribute`);
    }
    repeatsAttribute = false;
    reader.open(name, attributes, ++depth, parser.line);
  });
  parser.on('closetag', ({name}) => {
    reader.close?.(name, depth);
    depth--;
  });
  if (reader.text) {
    parser.on('text', reader.text);
  }

  for await (const chunk of chunks) {
    // iOS 16 writes vertical tabs, which XML forbids.
    parser.write(decoder.write(chunk).replaceAll('\v', ' '));
    if (reader.isDone?.()) {
      return;
    }
  }
  hasEnded = true;
  parser.close();
}
