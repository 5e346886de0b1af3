import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import {
  diskFile,
  folderContainer,
  zipContainer,
  type Container,
  type StoredFile,
} from './containers';
import {readXml, XmlError} from './xml';

const GB = 1e9;
const LARGEST_XML_BYTES = 20 * GB;
const LARGEST_ROUTE_BYTES = 0.5 * GB;

export interface ExportFiles {
  main: StoredFile;
  /** The file that a `FileReference` names, or null if it is missing. */
  route(reference: string): Promise<StoredFile | null>;
  close(): void;
}

function withinLimit(file: StoredFile, limit: number): StoredFile {
  if (file.bytes > limit) {
    const size = Math.ceil((file.bytes * 10) / GB) / 10;
    throw new Error(
      `${file.name} holds ${size} GB, over the limit of ${limit / GB} GB`,
    );
  }
  return file;
}

/** The main XML's name follows the phone's language, so only its root tells. */
async function isHealthData(file: StoredFile): Promise<boolean> {
  let root: string | undefined;
  try {
    await readXml(file.read(), {
      open: name => (root ??= name),
      isDone: () => root !== undefined,
    });
  } catch (error) {
    if (!(error instanceof XmlError)) {
      throw error;
    }
  }
  return root === 'HealthData';
}

async function findMain(container: Container): Promise<StoredFile> {
  const found: StoredFile[] = [];
  for (const name of await container.names()) {
    if (/\.xml$/i.test(name) && !/(^|\/)(__MACOSX\/|\._)/.test(name)) {
      const file = await container.find('.', name);
      if (file && (await isHealthData(file))) {
        found.push(file);
      }
    }
  }
  if (found.length > 1) {
    const names = found.map(file => file.name).join(', ');
    throw new Error(`holds several exports (${names}); give one of them`);
  }
  if (!found[0]) {
    throw new Error(
      'not an Apple Health export: it holds no XML file with a HealthData root',
    );
  }
  return found[0];
}

async function filesOf(
  container: Container,
  given?: StoredFile,
): Promise<ExportFiles> {
  try {
    const main = withinLimit(
      given ?? (await findMain(container)),
      LARGEST_XML_BYTES,
    );
    return {
      main,
      async route(reference) {
        const file = await container.find(
          path.posix.dirname(main.name),
          reference,
        );
        return file && withinLimit(file, LARGEST_ROUTE_BYTES);
      },
      close: container.close,
    };
  } catch (error) {
    container.close();
    throw error;
  }
}

/** Opens a zip, a folder, or an XML file with its routes beside it. */
export async function exportFilesAt(location: string): Promise<ExportFiles> {
  const info = await stat(location).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Error('no such file or folder') : error;
  });
  if (info.isDirectory()) {
    return filesOf(folderContainer(location));
  }
  if (!info.isFile() || info.size === 0) {
    throw new Error(
      info.isFile() ? 'the file is empty' : 'not a file or a folder',
    );
  }
  if ((await text(createReadStream(location, {end: 1}))) === 'PK') {
    return filesOf(await zipContainer(location));
  }
  return filesOf(
    folderContainer(path.dirname(location)),
    diskFile(location, path.basename(location), info.size),
  );
}
