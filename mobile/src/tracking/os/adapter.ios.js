import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { defineTasks, distrustRegions, monitorRegions, stopUpdates } from './expoLocation';

export { readAccess, readFix, requestAccess } from './expoLocation';

// One task serves every level. Significant-change monitoring belongs to the whole app, so stopping
// a second task would stop it for the first.
const TASK = 'updates';
const { Accuracy } = Location;

// iOS keeps the app awake only with the indicator on, or with fine accuracy and no distance filter.
// It ignores `timeInterval`, so the engine thins the fixes.
const ASLEEP = { accuracy: Accuracy.Low, distanceInterval: 500 };
const OPTIONS = {
  listen: ASLEEP,
  rest: ASLEEP,
  // Standby takes no GPS. It keeps the app running, so that alerts can reach it through its socket.
  standby: { ...ASLEEP, accuracy: Accuracy.Lowest, showsBackgroundLocationIndicator: true },
  travel: {
    accuracy: Accuracy.Balanced,
    distanceInterval: 200,
    showsBackgroundLocationIndicator: true,
  },
  burst: { accuracy: Accuracy.High },
  live: { accuracy: Accuracy.High, showsBackgroundLocationIndicator: true },
};

let appliedLevel = null;

export const sharesWhenClosed = true;
export const hasStandby = true;

export function listen(handlers) {
  defineTasks(handlers, { locationTasks: [TASK] });
}

export async function applyPlan(plan, { justOpened, standby }) {
  const level = plan.level === 'rest' && standby ? 'standby' : plan.level;
  // Without access nothing can be started, and what is registered resumes when access returns.
  if (level === 'blocked') {
    appliedLevel = null;
    await distrustRegions();
    return { streaming: false, reachable: false };
  }
  if (level !== appliedLevel) {
    await (level === 'off' ? stopUpdates(TASK) : startUpdates(level));
    appliedLevel = level;
  }
  if (justOpened) await distrustRegions();
  await monitorRegions(plan.regions);
  const reachable = level !== 'off' && OPTIONS[level] !== ASLEEP;
  return { streaming: true, reachable, staysReachable: reachable && standby };
}

export function openSettings() {
  return Linking.openSettings();
}

function startUpdates(level) {
  const options = { ...OPTIONS[level], pausesUpdatesAutomatically: false };
  return Location.startLocationUpdatesAsync(TASK, options);
}
