import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import {
  HEALTH_TYPES,
  type Access,
  type HealthType,
} from '../../../models/health';
import RunBridge from '../../../native/NativeRunBridge';
import {readBirthDate, readQuantities} from './body';
import {IDENTIFIERS} from './identifiers';
import {hasAnyWorkout, latestRunIds} from './workouts';

const READ_ONLY = {toRead: Object.values(IDENTIFIERS)};
const RUNS_PROBED_FOR_ROUTES = 20;

/** The permission sheet, which iOS shows once and whose answer it keeps secret. */
export function createPermissionSheet() {
  let shown = false;
  let showing: Promise<unknown> | null = null;

  async function wasShown(): Promise<boolean> {
    if (!shown) {
      const status = await getRequestStatusForAuthorization(READ_ONLY);
      if (status === AuthorizationRequestStatus.unknown) {
        throw new Error('HealthKit cannot tell whether access was asked');
      }
      shown ||= status === AuthorizationRequestStatus.unnecessary;
    }
    return shown;
  }

  function show() {
    showing ??= requestAuthorization(READ_ONLY).finally(() => {
      showing = null;
    });
    return showing;
  }

  return {wasShown, show};
}

/** Routes can only be reached through their workouts. */
async function hasRecentRoute(): Promise<boolean> {
  const ids = await latestRunIds(RUNS_PROBED_FOR_ROUTES);
  return (
    ids.length > 0 && (await RunBridge.findWorkoutsWithRoute(ids)).length > 0
  );
}

async function isReadable(type: HealthType): Promise<boolean> {
  switch (type) {
    case 'workouts':
      return hasAnyWorkout();
    case 'routes':
      return hasRecentRoute();
    case 'birthDate':
      return (await readBirthDate()) !== null;
    default:
      return (await readQuantities(type, 1)).length > 0;
  }
}

/** A refusal looks like no data, so a type is granted when some of it can be read. */
export async function probeAccess(): Promise<Access> {
  const answers = await Promise.all(
    HEALTH_TYPES.map(async type => [
      type,
      (await isReadable(type)) ? 'granted' : 'denied',
    ]),
  );
  return Object.fromEntries(answers) as Access;
}
