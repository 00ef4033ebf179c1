import { useCallback, useEffect, useRef, useState } from 'react';
import { POSITION_TIMEOUT_MS, requestPosition } from '../../utils/position';

/**
 * Asks the device where it is. `status` is 'idle', 'locating', 'denied' or 'unavailable'.
 * A slow request counts as unavailable, yet a late answer is still used unless it was cancelled:
 * the wait may have been a person reading the permission dialog.
 */
export default function useLocator({ precise, initialStatus = 'idle' } = {}) {
  const [status, setStatus] = useState(initialStatus);
  const pendingTimer = useRef(null);

  const ignoreAnswer = useCallback(() => {
    clearTimeout(pendingTimer.current);
    pendingTimer.current = null;
  }, []);

  const locate = useCallback(
    async (onPosition) => {
      ignoreAnswer();
      setStatus('locating');
      const timer = setTimeout(() => setStatus('unavailable'), POSITION_TIMEOUT_MS);
      pendingTimer.current = timer;

      const { position, problem } = await requestPosition({ precise });
      if (pendingTimer.current !== timer) return;
      ignoreAnswer();
      setStatus(problem ?? 'idle');
      if (position) onPosition(position);
    },
    [ignoreAnswer, precise],
  );

  const cancel = useCallback(() => {
    ignoreAnswer();
    setStatus((current) => (current === 'locating' ? 'idle' : current));
  }, [ignoreAnswer]);

  useEffect(() => ignoreAnswer, [ignoreAnswer]);

  const problem = status === 'denied' || status === 'unavailable' ? status : null;
  return { locating: status === 'locating', problem, locate, cancel };
}
