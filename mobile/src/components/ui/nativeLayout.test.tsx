import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { advanceTime } from '../../../test/fakeBackend';
import { pressControl, renderWithProviders } from '../../../test/render';
import { spacing } from '../../theme';
import { Button, Screen, Sheet, Text } from '.';

jest.useFakeTimers();

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const WINDOW_HEIGHT = 844;
const KEYBOARD_HEIGHT = 336;

async function emitKeyboardEvent(action: 'Show' | 'Hide') {
  const event = { endCoordinates: { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT } };
  const phases = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  act(() => phases.forEach((phase) => DeviceEventEmitter.emit(`keyboard${phase}${action}`, event)));
  await advanceTime();
}

const getContainer = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType(View)[0]!;
const getContainerStyle = () => StyleSheet.flatten(getContainer().props.style);

/** As on iOS and on edge-to-edge Android, the keyboard does not resize the window. */
async function renderInWindow(element: ReactElement) {
  await renderWithProviders(element);
  fireEvent(getContainer(), 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: { y: 0, height: WINDOW_HEIGHT } },
  });
  await advanceTime();
}

function StackedSheets({ depth = 1 }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={`Open ${depth}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={`Sheet ${depth}`} onClose={() => setIsOpen(false)}>
          <StackedSheets depth={depth + 1} />
        </Sheet>
      )}
    </>
  );
}

beforeEach(() => void jest.mocked(useSafeAreaInsets).mockReturnValue(INSETS));
afterEach(() => emitKeyboardEvent('Hide'));

it.each([
  { name: 'Screen', element: <Screen footer={<Text>Save</Text>} />, expectedTop: INSETS.top },
  {
    name: 'Sheet',
    element: <Sheet title="Edit" footer={<Text>Save</Text>} onClose={jest.fn()} />,
    expectedTop: INSETS.top + spacing.xl,
  },
])(
  'keeps a $name below the status bar and its footer above the keyboard',
  async ({ element, expectedTop }) => {
    await renderInWindow(element);
    await emitKeyboardEvent('Show');
    expect(getContainerStyle()).toMatchObject({
      paddingTop: expectedTop,
      paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom,
    });
    await emitKeyboardEvent('Hide');
    expect(getContainerStyle().paddingBottom).toBe(0);
  },
);

it('dismisses a keyboard that would cover a new sheet', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderWithProviders(<StackedSheets />);
  await emitKeyboardEvent('Show');
  await pressControl('Open 1');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('stacks sheets with one Modal on iOS, each with a gesture root, and closes the top one only', async () => {
  await renderWithProviders(<StackedSheets />);
  await pressControl('Open 1');
  await pressControl('Open 2');
  const modals = screen.UNSAFE_getAllByType(Modal);
  expect(modals).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  const topOverlay = modals[1] ?? screen.UNSAFE_getByType(FullWindowOverlay);
  expect(within(topOverlay).UNSAFE_getAllByType(GestureHandlerRootView)).toHaveLength(1);

  fireEvent(
    screen.getByText('Sheet 2'),
    Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose',
  );
  expect(screen.queryByText('Sheet 2')).toBeNull();
  expect(screen.getByText('Sheet 1')).toBeOnTheScreen();
});
