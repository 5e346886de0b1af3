import {createReadStream} from 'node:fs';
import {readdir, realpath, stat} from 'node:fs/promises';
import path from 'node:path';
import {crc32} from 'node:zlib';
import {openPromise, type Entry, type ZipFile} from 'yauzl';
import {messageOf} from './problems';

export interface StoredFile {
  /** From the top of the container, with forward slashes. */
  name: string;
  bytes: number;
  read(): AsyncIterable<Buffer>;
}

/** A zip or a folder. */
export interface Container {
  names(): Promise<string[]>;
  /** Null for a missing file. Rejects when `name` leads out of `folder`. */
  find(folder: string, name: string): Promise<StoredFile | null>;
  close(): void;
}

function refuseOutside(folder: string, target: string, name: string) {
  const relative = path.relative(folder, target);
  if (relative.split(path.sep)[0] === '..' || path.isAbsolute(relative)) {
    throw new Error(`"${name}" leads outside the export`);
  }
}

/** A leading slash means the folder, not the root of the disk. */
function joinWithin(folder: string, name: string) {
  const joined = path.posix.join(folder, name.replaceAll('\\', '/'));
  refuseOutside(folder, joined, name);
  return joined;
}

export const diskFile = (
  file: string,
  name: string,
  bytes: number,
): StoredFile => ({
  name,
  bytes,
  read: () => createReadStream(file),
});

export function folderContainer(top: string): Container {
  const list = (folder: string) =>
    readdir(path.join(top, folder), {withFileTypes: true});
  return {
    // One level down too, for the folder that a zip was unpacked into.
    async names() {
      const names: string[] = [];
      for (const entry of await list('.')) {
        names.push(
          ...(entry.isDirectory()
            ? (await list(entry.name)).map(
                inner => `${entry.name}/${inner.name}`,
              )
            : [entry.name]),
        );
      }
      return names;
    },
    async find(folder, name) {
      const joined = joinWithin(folder, name);
      const file = path.join(top, joined);
      const info = await stat(file).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT' && error.code !== 'ENOTDIR') {
          throw error;
        }
      });
      if (!info?.isFile()) {
        return null;
      }
      // A symbolic link can lead outside too.
      refuseOutside(
        await realpath(path.join(top, folder)),
        await realpath(file),
        name,
      );
      return diskFile(file, joined, info.size);
    },
    close() {},
  };
}

const damagedZip = (error: unknown) =>
  new Error(
    `the zip is cut off or damaged; copy or export it again (${messageOf(error)})`,
  );

async function* unpack(zip: ZipFile, entry: Entry): AsyncIterable<Buffer> {
  if (entry.isEncrypted()) {
    throw new Error('the zip has a password; unpack it and give the folder');
  }
  // yauzl checks sizes but no checksum, and a flipped digit is still valid XML.
  let checksum = 0;
  try {
    for await (const chunk of await zip.openReadStreamPromise(entry)) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
  } catch (error) {
    throw damagedZip(error);
  }
  if (checksum !== entry.crc32) {
    throw damagedZip('wrong checksum');
  }
}

export async function zipContainer(file: string): Promise<Container> {
  const entries = new Map<string, Entry>();
  const zip = await openPromise(file, {
    autoClose: false,
    decodeStrings: false,
  }).catch(() => {
    throw damagedZip('no table of contents');
  });
  try {
    for await (const entry of zip.eachEntry()) {
      // Names are UTF-8 whether or not the zip says so.
      const name = entry.fileNameRaw.toString().replaceAll('\\', '/');
      entries.set(path.posix.join('.', name).normalize(), entry);
    }
  } catch (error) {
    zip.close();
    throw damagedZip(error);
  }
  return {
    names: async () => [...entries.keys()],
    async find(folder, name) {
      const joined = joinWithin(folder, name).normalize();
      const entry = entries.get(joined);
      return entry
        ? {
            name: joined,
            bytes: entry.uncompressedSize,
            read: () => unpack(zip, entry),
          }
        : null;
    },
    close: () => zip.close(),
  };
}
