// In Chromium, NetInfo listens for a change of connection type, which going offline may not be.
export function onConnectivityChange(listener) {
  const report = () => listener(navigator.onLine, 'wifi');
  const events = ['online', 'offline'];
  events.forEach((name) => window.addEventListener(name, report));
  report();
  return () => events.forEach((name) => window.removeEventListener(name, report));
}
