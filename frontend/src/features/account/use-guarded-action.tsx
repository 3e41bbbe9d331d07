import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { isRefusal } from '@/lib/api/api-error';
import { ConfirmIdentitySheet } from './confirm-identity-sheet';

/** A step for which the server may want a fresh sign-in. Render `confirmation`: it asks, then repeats the step. */
export function useGuardedAction<Input>(options: UseMutationOptions<unknown, Error, Input>) {
  const action = useMutation(options);
  const mustConfirm = action.isError && isRefusal(action.error, 'confirm_first');
  return {
    run: action.mutate,
    input: action.variables,
    isBusy: action.isPending,
    failure: mustConfirm ? null : action.error,
    confirmation: mustConfirm && (
      <ConfirmIdentitySheet onConfirmed={() => action.mutate(action.variables)} onClose={action.reset} />
    ),
  };
}
