import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { AppProviders } from '../src/context/AppProviders';
import { useAuth } from '../src/context/AuthContext';
import type { Services } from '../src/context/ServicesContext';
import { NativeDateTimeInput } from '../src/platform/NativeDateTimeInput';
import { advanceTime, API_URL, createMemoryTokenStore } from './fakeBackend';

/** Covers react-query's chained zero-delay timers, each of which takes 1 ms of fake time. */
const RENDER_DELAY_MS = 20;

const Stack = createNativeStackNavigator();

/** Signed out, unless `overrides` has the `tokenStore` of a fake backend. */
export function createServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: API_URL,
    tokenStore: createMemoryTokenStore(null),
    DateTimeInput: NativeDateTimeInput,
    ...overrides,
  };
}

function TestNavigator({ children }: PropsWithChildren) {
  if (useAuth().isLoading) return null;
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Test">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Renders `element` as a screen inside the app's providers. Requires jest's fake timers. */
export async function renderWithProviders(element: ReactElement, overrides?: Partial<Services>) {
  const services = createServices(overrides);
  render(element, {
    wrapper: ({ children }) => (
      <AppProviders services={services}>
        <TestNavigator>{children}</TestNavigator>
      </AppProviders>
    ),
  });
  await advanceTime(RENDER_DELAY_MS);
}

/** Presses the last match, which is in the topmost sheet. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTime(RENDER_DELAY_MS);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(RENDER_DELAY_MS);
}
