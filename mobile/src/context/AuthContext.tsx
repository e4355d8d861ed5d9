import type { ProfileUpdate, SessionRequest, SignInCodeRequest, User } from '@stayfob/contracts';
import { useIsRestoring, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { setApiSession } from '../api/apiClient';
import { authApi } from '../api/authApi';
import { profileApi } from '../api/profileApi';
import type { TokenStore } from '../api/TokenStore';
import { clearCaches } from '../queries/persistence';
import { profileQuery } from '../queries/profileQuery';
import { useRequiredContext } from './useRequiredContext';

interface AuthContextValue {
  /** True until it is known whether a user is signed in. A cached profile needs no request. */
  isLoading: boolean;
  user: User | null;
  token: string | null;
  /** True after the server ended the session, until the next sign-in. */
  hasSessionExpired: boolean;
  requestCode: (request: SignInCodeRequest) => Promise<void>;
  verifyCode: (request: SessionRequest) => Promise<void>;
  /** Takes effect at once, also offline, and never rejects. */
  signOut: () => Promise<void>;
  /** Handles an `unauthenticated` refusal of the current token. */
  expireSession: () => void;
  updateUser: (update: ProfileUpdate) => Promise<void>;
  deleteUser: () => Promise<void>;
}

interface SessionState {
  token: string | null;
  hasExpired: boolean;
}

const AuthContext = createContext<AuthContextValue | null>(null);

export function AuthProvider({
  tokenStore,
  children,
}: PropsWithChildren<{ tokenStore: TokenStore }>) {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const [session, setSession] = useState<SessionState>();
  const token = session?.token ?? null;
  const profile = useQuery({ ...profileQuery, enabled: token !== null });

  const endSession = useCallback(
    async (hasExpired: boolean) => {
      setApiSession(null);
      setSession({ token: null, hasExpired });
      await Promise.all([
        ignoreFailure(() => clearCaches(queryClient)),
        ignoreFailure(() => tokenStore.deleteToken()),
      ]);
    },
    [queryClient, tokenStore],
  );

  const expireSession = useCallback(() => void endSession(true), [endSession]);

  const applyToken = useCallback(
    (newToken: string | null) => {
      setApiSession(newToken ? { token: newToken, onUnauthenticated: expireSession } : null);
      setSession({ token: newToken, hasExpired: false });
    },
    [expireSession],
  );

  useEffect(() => {
    void ignoreFailure(() => tokenStore.getToken()).then(applyToken);
  }, [tokenStore, applyToken]);

  const user = (token !== null && profile.data) || null;
  const isLoading = !session || isRestoring || (token !== null && !user && !profile.isFetched);
  const hasSessionExpired = session?.hasExpired ?? false;

  const value = useMemo<AuthContextValue>(
    () => ({
      isLoading,
      user,
      token,
      hasSessionExpired,
      expireSession,
      requestCode: authApi.requestCode,
      verifyCode: async (request) => {
        const response = await authApi.createSession(request);
        // The cache holds another user's data if that user's token was lost without a sign-out.
        await ignoreFailure(() => clearCaches(queryClient));
        await ignoreFailure(() => tokenStore.setToken(response.token));
        queryClient.setQueryData(profileQuery.queryKey, response.user);
        applyToken(response.token);
      },
      signOut: () => {
        void ignoreFailure(authApi.deleteSession);
        return endSession(false);
      },
      updateUser: async (update) => {
        const updatedUser = await profileApi.updateProfile(update);
        await queryClient.cancelQueries(profileQuery);
        queryClient.setQueryData(profileQuery.queryKey, (cachedUser) =>
          cachedUser?.id === updatedUser.id ? updatedUser : undefined,
        );
      },
      deleteUser: async () => {
        await profileApi.deleteAccount();
        await endSession(false);
      },
    }),
    [
      isLoading,
      user,
      token,
      hasSessionExpired,
      queryClient,
      tokenStore,
      applyToken,
      endSession,
      expireSession,
    ],
  );

  return <AuthContext value={value}>{children}</AuthContext>;
}

export function useAuth(): AuthContextValue {
  return useRequiredContext(AuthContext, 'AuthProvider');
}

/** Resolves to null if `operation` fails: no storage or network failure blocks sign-in or sign-out. */
async function ignoreFailure<Result>(operation: () => Promise<Result>): Promise<Result | null> {
  try {
    return await operation();
  } catch {
    return null;
  }
}
