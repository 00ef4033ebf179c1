const TERMINAL_INTERVAL_MS = 200;
const LOG_INTERVAL_MS = 5000;

/** Shows progress in one line on a terminal, and now and then in a log. */
export function progressLine(output) {
  const interval = output.isTTY ? TERMINAL_INTERVAL_MS : LOG_INTERVAL_MS;
  let shown = null;

  function clear() {
    if (output.isTTY && shown) output.write('\r\x1b[K');
    shown = null;
  }

  function show({ step, rows, total }) {
    if (shown?.step === step && Date.now() - shown.at < interval) return;
    clear();
    shown = { step, at: Date.now() };
    const share = total ? ` of ${total} (${Math.floor((100 * rows) / total)}%)` : '';
    output.write(`${step}: row ${rows}${share}${output.isTTY ? '' : '\n'}`);
  }

  return { show, clear };
}
