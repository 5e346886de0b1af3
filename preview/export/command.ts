import path from 'node:path';
import type {LocalHealthData} from '../../src/lib/health/localHealth';
import {messageOf} from './problems';
import {readExport} from './readExport';

const MOST_WARNINGS = 10;
const LONGEST_LINE = 500;
const CLEAR_LINE = '\r\x1b[K';

/** Messages quote the file, whose text must neither break the line nor steer the terminal. */
function oneLine(message: string) {
  const line = message.replace(/\p{Cc}+/gu, ' ');
  return `${line.length > LONGEST_LINE ? `${line.slice(0, LONGEST_LINE)}…` : line}\n`;
}

/** npm runs scripts in the project's folder, but a path means where it was typed. */
export const typedPath = (typed: string) =>
  path.resolve(process.env.INIT_CWD ?? '', typed);

/** Reads an export for a command, with progress on a terminal and warnings on stderr. */
export async function openExport(typed: string): Promise<LocalHealthData> {
  const {stderr} = process;
  let shownPercent = -1;
  function showProgress(bytesRead: number, bytesInAll: number) {
    const percent = Math.floor((100 * bytesRead) / bytesInAll);
    if (stderr.isTTY && percent !== shownPercent) {
      shownPercent = percent;
      stderr.write(
        `${CLEAR_LINE}Reading the export: ${percent}% of ${Math.ceil(bytesInAll / 1e6)} MB`,
      );
    }
  }

  // Held back until the read has succeeded, so that a failure stays one line.
  const warnings = new Set<string>();
  let isOpen = false;
  function warn(message: string) {
    const line =
      warnings.size < MOST_WARNINGS
        ? oneLine(`Warning: ${message}`)
        : 'Further warnings are not shown.\n';
    if (isOpen && !warnings.has(line)) {
      stderr.write(line);
    }
    warnings.add(line);
  }

  const data = await readExport(typedPath(typed), showProgress, warn).finally(
    () => {
      if (shownPercent >= 0) {
        stderr.write(CLEAR_LINE);
      }
    },
  );
  warnings.forEach(line => stderr.write(line));
  isOpen = true;
  return data;
}

/** Runs a command. An error becomes one line on stderr and exit code 1. */
export async function runCommand(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    process.stderr.write(oneLine(messageOf(error)), () => process.exit(1));
  }
}
