import { useRef, useState } from 'react';

interface Submission {
  isSubmitting: boolean;
  submitOnce: (saveInput: () => Promise<boolean>) => Promise<void>;
}

/** For a form that closes once saved. Ignores further submits unless `saveInput` resolves false. */
export function useSubmitOnce(onSaved: () => void): Submission {
  // Two taps can arrive before the render that disables the button.
  const isLocked = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitOnce(saveInput: () => Promise<boolean>): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsSubmitting(true);
    if (await saveInput()) {
      onSaved();
    } else {
      isLocked.current = false;
      setIsSubmitting(false);
    }
  }

  return { isSubmitting, submitOnce };
}
