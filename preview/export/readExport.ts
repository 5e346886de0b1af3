import {createHash} from 'node:crypto';
import type {LocalHealthData} from '../../src/lib/health/localHealth';
import type {Run} from '../../src/models/health';
import type {StoredFile} from './containers';
import {exportFilesAt, type ExportFiles} from './exportFiles';
import {readHealthXml} from './healthXml';
import {messageOf, type Warn} from './problems';
import {hasPoints, loadRoute, type RouteSource} from './routes';

/** Told how much of the main XML has been read. */
type OnProgress = (bytesRead: number, bytesInAll: number) => void;

async function* withProgress(file: StoredFile, onProgress: OnProgress) {
  let bytesRead = 0;
  for await (const chunk of file.read()) {
    yield chunk;
    onProgress((bytesRead += chunk.length), file.bytes);
  }
}

/** An export has no ids. These come from the content, and count identical entries. */
function idMaker() {
  const seen = new Map<string, number>();
  return (...content: (string | number)[]) => {
    const hash = createHash('sha256')
      .update(content.join())
      .digest('hex')
      .slice(0, 16);
    const count = (seen.get(hash) ?? 0) + 1;
    seen.set(hash, count);
    return `${hash}-${count}`;
  };
}

async function dataOf(
  files: ExportFiles,
  onProgress: OnProgress,
  warn: Warn,
): Promise<LocalHealthData> {
  const {workouts, heartRate, bodySamples, birthDate} = await readHealthXml(
    withProgress(files.main, onProgress),
    warn,
  );
  const idOf = idMaker();
  const byId = new Map<string, {run: Run; route: RouteSource}>();
  for (const {run, route} of workouts) {
    const id = idOf(run.start, run.end, run.distanceM, run.sourceName);
    const hasRoute = await hasPoints(route, files, warn);
    byId.set(id, {run: {id, hasRoute, ...run}, route});
  }
  return {
    runs: [...byId.values()].map(({run}) => run),
    bodySamples: bodySamples.map(sample => ({
      id: idOf(sample.kind, sample.t, sample.value),
      ...sample,
    })),
    birthDate,
    routeOf(runId) {
      const found = byId.get(runId);
      return found?.run.hasRoute
        ? loadRoute(runId, found.route, files, warn)
        : [];
    },
    heartRateOf(runId) {
      const found = byId.get(runId);
      return found ? heartRate.during(found.run) : [];
    },
  };
}

/** Reads an Apple Health export: a zip, a folder or an XML file. A zip stays open for its routes. */
export async function readExport(
  location: string,
  onProgress: OnProgress = () => {},
  warn: Warn = () => {},
): Promise<LocalHealthData> {
  let files: ExportFiles | undefined;
  try {
    files = await exportFilesAt(location);
    return await dataOf(files, onProgress, warn);
  } catch (error) {
    files?.close();
    throw new Error(`${location}: ${messageOf(error)}`, {cause: error});
  }
}
