import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import AppText from './AppText';

/** The line under a control: its error if it has one, or else its hint. */
export default function FieldMessage({ error, hint, ...props }) {
  // Browsers announce the alert role by themselves; phones do not.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  if (!error && !hint) return null;
  return (
    <AppText
      key={error}
      role={error ? 'alert' : undefined}
      variant="small"
      tone={error ? 'error' : 'muted'}
      {...props}
    >
      {error || hint}
    </AppText>
  );
}
