import { useAppRuntime } from '@/context/app-runtime';
import { type ApiClient, type ApiResponse, readData } from './client';
import { createDetailKey } from './query-keys';
import type {
  AuthResult,
  PasswordChangeInput,
  PasswordResetInput,
  ResetCodeInput,
  SignInInput,
  SignUpInput,
} from './schema.generated';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

function useStartSession<Input>(
  sendRequest: (api: ApiClient, input: Input) => ApiResponse<AuthResult>,
): ApiMutation<Input, void> {
  const { api, queryClient, sessionStore } = useAppRuntime();
  return async (input) => {
    const { token, user } = await readData(sendRequest(api, input));
    queryClient.setQueryData(createDetailKey('profile', user.id), user);
    sessionStore.setState({
      session: { token, userId: user.id },
      signOutReason: null,
      hasSignedIn: true,
    });
  };
}

export function useSignIn(): ApiMutation<SignInInput, void> {
  return useStartSession((api, body) => api.POST('/auth/login', { body }));
}

export function useSignUp(): ApiMutation<SignUpInput, void> {
  return useStartSession((api, body) => api.POST('/auth/signup', { body }));
}

export function useRequestResetCode(): ApiMutation<ResetCodeInput, void> {
  return useApiMutation([], (api, body) => api.POST('/auth/password-reset/code', { body }));
}

export function useResetPassword(): ApiMutation<PasswordResetInput, void> {
  return useStartSession((api, body) => api.POST('/auth/password-reset', { body }));
}

export function useChangePassword(): ApiMutation<PasswordChangeInput, void> {
  return useApiMutation([], (api, body) => api.POST('/me/password', { body }));
}

/** Needs no connection: `useSessionRevocation` ends the session on the server. */
export function useSignOut(): () => void {
  const { sessionStore } = useAppRuntime();
  return () => {
    const { session, signedOutSessions } = sessionStore.getState();
    if (session) {
      sessionStore.setState({ session: null, signedOutSessions: [...signedOutSessions, session] });
    }
  };
}
