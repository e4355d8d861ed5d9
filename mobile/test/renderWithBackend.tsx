import { NavigationContainer } from '@react-navigation/native';
import { render, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { AppProviders } from '../src/context/AppProviders';
import { useAuth } from '../src/context/AuthContext';
import { DataProvider } from '../src/context/DataProvider';
import { advanceTime, API_URL, type FakeBackend } from './fakeBackend';

function SignedInGuard({ children }: PropsWithChildren) {
  return useAuth().user && <NavigationContainer>{children}</NavigationContainer>;
}

/** Renders `element` for the backend's user and completes the launch. Requires fake timers. */
export async function renderWithBackend(element: ReactElement, { tokenStore }: FakeBackend) {
  const view = render(
    <AppProviders services={{ apiUrl: API_URL, tokenStore, DateTimeInput: () => null }}>
      <SignedInGuard>{element}</SignedInGuard>
    </AppProviders>,
  );
  await advanceTime(10);
  return view;
}

/** Renders a hook inside `DataProvider` and completes the launch. Requires fake timers. */
export async function renderHookWithBackend<Result>(
  useHook: () => Result,
  { tokenStore }: FakeBackend,
) {
  const view = renderHook(useHook, {
    wrapper: (props) => <DataProvider apiUrl={API_URL} tokenStore={tokenStore} {...props} />,
  });
  await advanceTime(10);
  return view;
}
