import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** The text once typing has paused. Clearing it takes effect at once. */
export default function useSettledText(text) {
  const [settled, setSettled] = useState(text);
  if (text === '' && settled !== '') setSettled('');

  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return settled;
}
