export function ShareWatcher() {
  return null;
}
