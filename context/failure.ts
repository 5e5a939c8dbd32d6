import { causeOf } from '@/planner/cause';
import { Refusal } from '@/planner/refusal';
import { showToast } from '@/ui/Toast';
import { endToast } from '@/ui/Toast/toast-state';

export function failureText(error: unknown): string {
  return error instanceof Refusal ? error.message : `That could not be saved (${causeOf(error)}).`;
}

/** Runs an action that has no form to show its failure in. Resolves to whether it worked. */
export async function attempt(action: () => Promise<unknown>): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    const retry = {
      label: 'Retry',
      onPress() {
        endToast();
        void attempt(action);
      },
    };
    showToast(failureText(error), error instanceof Refusal ? undefined : retry);
    return false;
  }
}
