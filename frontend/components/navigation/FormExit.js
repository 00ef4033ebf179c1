import { router } from 'expo-router';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import LeaveGuard from './LeaveGuard';

/** Guards a form's unsaved changes, and goes to `afterSave` once they are saved. */
export default function FormExit({ control, afterSave }) {
  const { isDirty, isSubmitSuccessful } = useFormState({ control });

  // Leaving has to wait for the render that lifts the guard.
  useEffect(() => {
    if (isSubmitSuccessful) router.dismissTo(afterSave);
  }, [isSubmitSuccessful, afterSave]);

  return <LeaveGuard active={isDirty && !isSubmitSuccessful} />;
}
