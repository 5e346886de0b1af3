import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';
import {openExport, runCommand, typedPath} from '../export/command';
import {messageOf} from '../export/problems';
import {differences} from './differences';
import {reportOf} from './report';
import {reportMoment} from './reportMoment';

const EXPORT_OR_EXPECTATION = /^([^.].*)\.(zip|expected\.json)$/;

const Expectation = v.object({
  now: v.string(),
  timeZone: v.string(),
  report: v.looseObject({}),
});

async function problemsOf(stem: string): Promise<string[]> {
  try {
    const json = JSON.parse(await readFile(`${stem}.expected.json`, 'utf8'));
    const {now, timeZone, report} = v.parse(Expectation, json);
    const moment = reportMoment(now, timeZone);
    return differences(
      report,
      await reportOf(await openExport(`${stem}.zip`), moment),
    );
  } catch (error) {
    return [messageOf(error)];
  }
}

void runCommand(async () => {
  const [typed, ...extra] = process.argv.slice(2);
  if (!typed || extra.length > 0) {
    throw new Error(
      'Usage: npm run test:exports -- <folder of NAME.zip and NAME.expected.json>',
    );
  }
  const folder = typedPath(typed);
  // Either half of a pair names an export, so that a lost half fails and is not skipped.
  const names = new Set(
    (await readdir(folder))
      .sort()
      .flatMap(file => EXPORT_OR_EXPECTATION.exec(file)?.[1] ?? []),
  );
  if (names.size === 0) {
    throw new Error(`${folder}: holds no NAME.zip with a NAME.expected.json`);
  }
  let failed = 0;
  for (const name of names) {
    const problems = await problemsOf(path.join(folder, name));
    console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${name}`);
    problems.forEach(problem => console.log(`     ${problem}`));
    failed += problems.length > 0 ? 1 : 0;
  }
  console.log(`${names.size - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
});
