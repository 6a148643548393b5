import { useCallback } from 'react';

import { toRequestError } from '@/data/requestError';
import { runCommand, type CommandInput, type CommandName } from '@/runtime/commands';

import { useRuntime } from '../runtime/useRuntime';
import { displayToast } from '../toasts/displayToast';

/**
 * Binds a function of runtime/commands for a screen. The result resolves true once the write is
 * stored on the device. If it is not, the member has been told why, and their input must be kept.
 */
export function useCommand<Name extends CommandName>(
  name: Name,
): (...input: CommandInput[Name]) => Promise<boolean> {
  const runtime = useRuntime();
  return useCallback(
    async (...input) => {
      try {
        await runCommand(runtime, name, ...input);
        return true;
      } catch (error) {
        displayToast({
          message: runtime.i18n.t(`errors.${toRequestError(error).code}`),
          tone: 'danger',
        });
        return false;
      }
    },
    [name, runtime],
  );
}
