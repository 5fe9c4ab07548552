// A browser shows alerts as toasts only, so the rest of this interface has nothing to do.

export async function readNotificationPermission() {
  return 'unsupported';
}

export async function listScheduledIds() {
  return [];
}

export function onNotificationTap() {
  return () => {};
}

async function doNothing() {}

export {
  doNothing as cancelScheduled,
  doNothing as dismiss,
  doNothing as dismissShown,
  doNothing as notify,
  doNothing as requestNotificationPermission,
};
