// A browser shows alerts as toasts only, so the rest of this interface has nothing to do.

export async function readNotificationPermission() {
  return 'unsupported';
}

async function doNothing() {}

export {
  doNothing as cancelScheduled,
  doNothing as dismissShown,
  doNothing as notify,
  doNothing as requestNotificationPermission,
};
