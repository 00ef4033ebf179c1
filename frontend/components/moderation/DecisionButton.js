import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { errorText } from '../../utils/errorText';
import { hapticRefusal, showToast } from '../../utils/feedback';
import ConfirmDialog from '../kit/ConfirmDialog';
import PillButton from '../kit/PillButton';

/** Runs `decide`, after asking if there is a `question` (the props of a `ConfirmDialog`). */
export default function DecisionButton({ decide, doneText, question, ...props }) {
  const [asking, setAsking] = useState(false);

  // The outcome is a toast: the entry leaves the screen, also when another moderator ruled first.
  const { mutate, isPending } = useMutation({
    mutationFn: decide,
    onSuccess: () => showToast(doneText),
    onError(error) {
      hapticRefusal();
      showToast(errorText(error));
    },
  });

  function confirm() {
    setAsking(false);
    mutate();
  }

  return (
    <>
      <PillButton
        compact
        busy={isPending}
        className="max-w-full grow basis-[7rem]"
        onPress={question ? () => setAsking(true) : confirm}
        {...props}
      />
      {asking && (
        <ConfirmDialog
          visible
          destructive
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
          {...question}
        />
      )}
    </>
  );
}
