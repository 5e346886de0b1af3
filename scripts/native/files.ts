import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

const BUILD_OUTPUT = ['Pods', 'build'];

/** Paths are relative to the repository, with forward slashes. */
export function readText(file: string): string {
  return readFileSync(path.join(ROOT, file), 'utf8');
}

export function filesIn(folder: string, pattern: RegExp): string[] {
  return readdirSync(path.join(ROOT, folder), {withFileTypes: true})
    .filter(entry => !BUILD_OUTPUT.includes(entry.name))
    .flatMap(entry => {
      const child = `${folder}/${entry.name}`;
      if (pattern.test(child)) {
        return [child];
      }
      return entry.isDirectory() ? filesIn(child, pattern) : [];
    })
    .sort();
}

/** The first group of every match. */
export function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}
