/**
 * A PushSender is `{ send(deviceId, title, body, data) }`. This one has no vendor: the alert is
 * already in the inbox, so it goes to the device's socket now or with its next check-in.
 */
export function createLocalPushSender(sockets) {
  return {
    send(deviceId, title, body, { alertId, at, quiet, ...data }) {
      sockets.toDevices([deviceId], 'alert:new', { id: alertId, title, body, data, at, quiet });
    },
  };
}
