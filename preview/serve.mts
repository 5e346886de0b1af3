import {parseArgs} from 'node:util';
import {openExport, runCommand} from './export/command';
import {startPreview} from './server/startPreview.mts';
import {STORES, isStoreName} from './stores';

const USAGE = `Usage: npm run preview -- [export.zip] [--store ${Object.keys(STORES).join('|')}] [--port 4173]`;

await runCommand(async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      store: {type: 'string', default: 'full'},
      port: {type: 'string', default: '4173'},
    },
  });
  const {store, port} = values;
  if (
    positionals.length > 1 ||
    !isStoreName(store) ||
    !/^\d{1,5}$/.test(port)
  ) {
    throw new Error(USAGE);
  }
  const data =
    positionals[0] === undefined ? null : await openExport(positionals[0]);
  console.error('Building the preview…');
  const {url} = await startPreview(data, Number(port));
  // An ordinary exit, so that the build is removed.
  process.once('SIGINT', () => process.exit());
  console.log(store === 'full' ? url : `${url}?store=${store}`);
});
