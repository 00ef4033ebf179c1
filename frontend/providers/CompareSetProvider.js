import { LIMITS } from '@fee-guide/rules';
import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { z } from 'zod';
import { prefetchComparison } from '../api/comparison';
import i18n from '../locales';
import { deviceRecord, onChangeElsewhere } from '../storage';
import { hapticRefusal, showToast } from '../utils/feedback';

const savedIds = deviceRecord({
  name: 'compare',
  version: 1,
  schema: z.array(z.string()).max(LIMITS.compared),
  fallback: [],
});

const CompareSetContext = createContext(null);

/** `{ ids, has(id), toggle(restaurant), remove(id) }` */
export const useCompareSet = () => useContext(CompareSetContext);

export default function CompareSetProvider({ children }) {
  const [ids, setIds] = useState(null);
  // Two taps can land before one render.
  const latest = useRef([]);

  useEffect(() => {
    async function load() {
      latest.current = await savedIds.read();
      setIds(latest.current);
    }
    load();
    return onChangeElsewhere(load);
  }, []);

  const actions = useMemo(() => {
    function replace(next) {
      latest.current = next;
      setIds(next);
      savedIds.write(next).catch(() => showToast(i18n.t('compare:notKept')));
    }

    const remove = (id) => replace(latest.current.filter((other) => other !== id));

    function toggle({ id }) {
      if (latest.current.includes(id)) {
        remove(id);
      } else if (latest.current.length < LIMITS.compared) {
        replace([...latest.current, id]);
        prefetchComparison(latest.current);
      } else {
        hapticRefusal();
        showToast(i18n.t('compare:full', { limit: LIMITS.compared }), i18n.t('compare:fullHint'));
      }
    }

    return { toggle, remove };
  }, []);

  const value = useMemo(() => ({ ids, has: (id) => ids.includes(id), ...actions }), [ids, actions]);

  return ids && <CompareSetContext value={value}>{children}</CompareSetContext>;
}
