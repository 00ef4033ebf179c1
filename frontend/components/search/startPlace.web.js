/** The place that the server asks the app to open at, as the demo's does. */
export function readStartPlace() {
  const meta = document.querySelector('meta[name="fee-guide-start-place"]');
  return meta && JSON.parse(meta.content);
}
