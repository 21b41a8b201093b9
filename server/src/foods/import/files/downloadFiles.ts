import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, extname, join } from 'node:path';
import { pipeline, type Readable, type Transform } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { noop } from 'es-toolkit';
import StreamZip from 'node-stream-zip';

/** Hidden files, macOS resource forks and Excel's lock files. */
const IGNORED_NAME_PATTERN = /^(\.|~\$)/;

/** A file on disk or in a zip archive. */
export type DownloadFile = {
  path: string;
  /** Yields the decompressed content. */
  readChunks: () => AsyncIterable<Buffer>;
};

export function createReadError(path: string, cause: unknown): Error {
  const reason = cause instanceof Error ? cause.message : String(cause);
  return new Error(`Cannot read ${path}: ${reason}`, { cause });
}

/** A failure of either side reaches whoever iterates the result, so the callback has nothing to do. */
export function transformChunks(
  chunks: AsyncIterable<Buffer>,
  transform: Transform,
): Readable {
  return pipeline(chunks, transform, noop);
}

async function* readZipEntry(
  zipPath: string,
  entryName: string,
): AsyncGenerator<Buffer> {
  const zip = new StreamZip.async({ file: zipPath });
  try {
    for await (const chunk of await zip.stream(entryName)) {
      yield Buffer.from(chunk);
    }
  } finally {
    await zip.close();
  }
}

async function listZipEntries(zipPath: string): Promise<DownloadFile[]> {
  const zip = new StreamZip.async({ file: zipPath });
  const entries = await zip.entries().catch((error: Error) => {
    throw createReadError(
      zipPath,
      `it is truncated or not a zip archive (${error.message})`,
    );
  });
  await zip.close();
  return Object.values(entries)
    .filter(entry => entry.isFile)
    .map(({ name }) => ({
      path: join(zipPath, name),
      readChunks: () => readZipEntry(zipPath, name),
    }));
}

function openFile(path: string): Readable {
  const stream = createReadStream(path);
  return extname(path) === '.gz'
    ? transformChunks(stream, createGunzip({ chunkSize: 256 * 1024 }))
    : stream;
}

async function listFiles(path: string): Promise<DownloadFile[]> {
  if ((await stat(path)).isDirectory()) {
    const names = await readdir(path);
    return listDownloadFiles(names.sort().map(name => join(path, name)));
  }
  return extname(path).toLowerCase() === '.zip'
    ? listZipEntries(path)
    : [{ path, readChunks: () => openFile(path) }];
}

/** Expands directories, in name order, and zip archives. */
export async function listDownloadFiles(
  paths: string[],
): Promise<DownloadFile[]> {
  const files = await Promise.all(paths.map(listFiles));
  return files
    .flat()
    .filter(file => !IGNORED_NAME_PATTERN.test(basename(file.path)));
}

export function findFile(
  files: DownloadFile[],
  name: string,
): DownloadFile | undefined {
  return files.find(
    file => basename(file.path).toLowerCase() === name.toLowerCase(),
  );
}

export function getFile(files: DownloadFile[], name: string): DownloadFile {
  const file = findFile(files, name);
  if (!file) {
    throw new Error(
      `${name} is missing; pass the publisher's complete zip archive or directory`,
    );
  }
  return file;
}
