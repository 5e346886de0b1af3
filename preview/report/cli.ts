import {parseArgs} from 'node:util';
import {deviceZoneName} from '../../src/lib/clock/zone';
import {openExport, runCommand} from '../export/command';
import {reportOf} from './report';
import {reportMoment} from './reportMoment';

const USAGE =
  'Usage: npm run --silent report -- <zip, folder or XML> [--now 2027-01-06T20:00:00]';

void runCommand(async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {now: {type: 'string'}, help: {type: 'boolean', short: 'h'}},
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const [location, ...extra] = positionals;
  if (!location || extra.length > 0) {
    throw new Error(USAGE);
  }
  // TZ is read directly: given a name that it does not know, Node silently uses UTC.
  const now = reportMoment(values.now, process.env.TZ || deviceZoneName());
  const report = await reportOf(await openExport(location), now);
  console.log(JSON.stringify(report, null, 2));
});
