import { getErrorStatus } from '../api/errors';
import { useSignOutMutation } from '../api/generated';
import { useToast } from '../components';
import { useAppDispatch } from '../store/hooks';
import { signedOut } from '../store/sessionSlice';
import { useErrorMessage } from './useErrorMessage';

interface SignOutControl {
  signOut: () => Promise<void>;
  isSigningOut: boolean;
}

/** Ends the session on the server first, because that also stops this device's pushes. */
export function useSignOut(): SignOutControl {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const [requestSignOut, { isLoading }] = useSignOutMutation();

  async function signOut(): Promise<void> {
    const { error } = await requestSignOut();
    if (error && getErrorStatus(error) !== 401) {
      toast.showError(getErrorMessage(error));
    } else {
      dispatch(signedOut());
    }
  }

  return { signOut, isSigningOut: isLoading };
}
