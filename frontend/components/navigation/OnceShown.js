import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Mounts its children when their screen is first shown, and keeps them from then on. */
export default function OnceShown({ children }) {
  const focused = useIsFocused();
  const [shown, setShown] = useState(focused);
  if (focused && !shown) setShown(true);
  return shown ? children : null;
}
