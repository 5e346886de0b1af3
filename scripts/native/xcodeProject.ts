import {parse} from '@bacons/xcode/json';
import * as xcconfig from '@bacons/xcode/xcconfig';
import plist from '@expo/plist';
import path from 'node:path';
import {readText} from './files';

export const PROJECT = 'ios/RunningStatistics.xcodeproj';

/** The fields that the checks read, of any object in the project file. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  buildPhases?: string[];
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  baseConfigurationReference?: string;
  buildSettings?: Record<string, unknown>;
  mainGroup?: string;
}

const projectFile = parse(readText(`${PROJECT}/project.pbxproj`));
export const objects = projectFile.objects as Record<string, ProjectObject>;

export function objectOf(id: string | undefined): ProjectObject {
  const found = id && objects[id];
  if (!found) {
    throw new Error(`The project file has no object ${id}.`);
  }
  return found;
}

const project = objectOf(projectFile.rootObject);
export const targets = Object.values(objects).filter(
  object => object.isa === 'PBXNativeTarget',
);

/** Where each file reference under a group lies in the repository, by id. */
function locate(id: string | undefined, folder: string): [string, string][] {
  const item = objectOf(id);
  const location = path.posix.join(folder, item.path ?? '');
  if (item.children) {
    return item.children.flatMap(child => locate(child, location));
  }
  return id && item.sourceTree === '<group>' ? [[id, location]] : [];
}

export const filePaths = new Map(locate(project.mainGroup, 'ios'));

export function phasesOf(target: ProjectObject, isa?: string) {
  return (target.buildPhases ?? [])
    .map(objectOf)
    .filter(phase => isa === undefined || phase.isa === isa);
}

/** A translated file counts once for each of its languages. */
export function filesOf(target: ProjectObject, phaseIsa: string) {
  return phasesOf(target, phaseIsa)
    .flatMap(phase => phase.files ?? [])
    .map(id => objectOf(id).fileRef ?? id)
    .flatMap(id => objectOf(id).children ?? [id])
    .map(id => filePaths.get(id) ?? id)
    .sort();
}

function configurationOf(owner: ProjectObject, name: string) {
  return objectOf(
    objectOf(owner.buildConfigurationList).buildConfigurations?.find(
      id => objectOf(id).name === name,
    ),
  );
}

/** A target's settings as Xcode layers them, with the files that they name. */
export function buildOf(
  target: ProjectObject,
  configuration: string,
  xcconfigOverrides: Record<string, string> = {},
) {
  const shared = configurationOf(project, configuration);
  const base = filePaths.get(shared.baseConfigurationReference ?? '');
  const settings: Record<string, unknown> = {
    ...xcconfig.flattenBuildSettings(
      xcconfig.parse(base ? readText(base) : ''),
    ),
    ...xcconfigOverrides,
    ...shared.buildSettings,
    ...configurationOf(target, configuration).buildSettings,
  };
  const expand = (text: string): string =>
    text.replace(/\$\((\w+)\)/g, (variable, name) =>
      name in settings ? expand(String(settings[name])) : variable,
    );
  const setting = (name: string) => expand(`$(${name})`);
  const plistAt = (name: string): Record<string, unknown> => ({
    ...plist.parse(expand(readText(`ios/${setting(name)}`))),
  });
  return {
    setting,
    info: plistAt('INFOPLIST_FILE'),
    entitlements: plistAt('CODE_SIGN_ENTITLEMENTS'),
  };
}

export function targetNamed(name: string): ProjectObject {
  const target = targets.find(candidate => candidate.name === name);
  if (!target) {
    throw new Error(`The project has no target ${name}.`);
  }
  return target;
}
