import { renderHook } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { DataProvider } from '../src/context/DataProvider';
import { advanceTime, API_URL, type FakeBackend } from './fakeBackend';
import { renderWithProviders } from './render';

/** Renders `element` for the backend's user and completes the launch. Requires fake timers. */
export function renderWithBackend(element: ReactElement, { tokenStore }: FakeBackend) {
  return renderWithProviders(element, { tokenStore });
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
