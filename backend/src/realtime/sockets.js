import { Server } from 'socket.io';
import { attachEngines } from './engines.js';

// A device's sockets are in its room, and those in the foreground in a second one as well.
export const deviceRoom = (deviceId) => `${deviceId}:always`;
export const screenRoom = (deviceId) => deviceId;

export function createSocketServer(httpServer) {
  return new Server({ serveClient: false }).bind(attachEngines(httpServer));
}

/** How services reach devices, on whichever server they are connected to. */
export function createSockets(io) {
  function emit(rooms, event, payload) {
    // To Socket.IO, no rooms means everyone.
    if (rooms.length > 0) io.to(rooms).emit(event, payload);
  }
  return {
    toScreens: (deviceIds, event, payload) => emit(deviceIds.map(screenRoom), event, payload),
    toDevices: (deviceIds, event, payload) => emit(deviceIds.map(deviceRoom), event, payload),
    remove(deviceIds) {
      if (deviceIds.length === 0) return;
      emit(deviceIds.map(deviceRoom), 'device:removed', {});
      io.in(deviceIds.map(deviceRoom)).disconnectSockets(true);
    },
    connectedDeviceIds: () =>
      Array.from(io.sockets.sockets.values(), (socket) => socket.data.deviceId),
  };
}
