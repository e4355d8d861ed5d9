import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { advanceTime, createFakeBackend, setAppState } from '../../../test/fakeBackend';
import { createServices, enterText, pressControl } from '../../../test/render';
import { App } from '../../App';
import { NativeQrScanner } from '../../platform/NativeQrScanner';

const mockGetPermission = jest.fn();

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  const getMethod = () => mockGetPermission();
  return {
    CameraView: (props: object) => <View testID="camera" {...props} />,
    useCameraPermissions: jest
      .requireActual('expo-modules-core')
      .createPermissionHook({ getMethod, requestMethod: getMethod }),
  };
});
jest.useFakeTimers();

async function openScanner(permission: object = { granted: true }) {
  mockGetPermission.mockResolvedValue(permission);
  const { tokenStore } = await createFakeBackend({ stay: null });
  render(<App services={createServices({ tokenStore, QrScanner: NativeQrScanner })} />);
  await advanceTime(100);
  await enterText('Surname', 'Test');
  await pressControl('Scan QR code');
}

/** Reports `data` for two consecutive frames. */
async function scanQrCode(data: string) {
  const { onBarcodeScanned } = screen.getByTestId('camera').props;
  act(() => {
    onBarcodeScanned({ data });
    onBarcodeScanned({ data });
  });
  await advanceTime(20);
}

it('returns a scanned booking code to the form, each time it is scanned', async () => {
  await openScanner();
  await scanQrCode('K7PM2XQ4');
  expect(screen.queryByTestId('camera')).toBeNull();
  expect(screen.getByLabelText('Booking code')).toHaveDisplayValue('K7PM2XQ4');
  expect(screen.getByLabelText('Surname')).toHaveDisplayValue('Test');

  await enterText('Booking code', '');
  await pressControl('Scan QR code');
  await scanQrCode('K7PM2XQ4');
  expect(screen.getByLabelText('Booking code')).toHaveDisplayValue('K7PM2XQ4');
});

it('reports an unrelated QR code and keeps scanning', async () => {
  await openScanner();
  for (const data of ['https://example.test/K7PM2XQ4', 'WIFI:S:Lobby;P:ABCD2345;;', 'WELCOME1']) {
    await scanQrCode(data);
    expect(screen.getByText(/This QR code is not a booking code/)).toBeOnTheScreen();
  }
  await scanQrCode('K7PM2XQ4');
  expect(screen.getByLabelText('Booking code')).toHaveDisplayValue('K7PM2XQ4');
});

it('offers the settings after a permanent refusal, and starts once permitted there', async () => {
  await openScanner({ granted: false, canAskAgain: false });
  expect(screen.queryByTestId('camera')).toBeNull();
  await pressControl('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  mockGetPermission.mockResolvedValue({ granted: true });
  setAppState('active');
  await advanceTime(20);
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

it('offers a new request, and typing, after a refusal', async () => {
  await openScanner({ granted: false, canAskAgain: true });
  await pressControl('Allow camera');
  expect(mockGetPermission).toHaveBeenCalledTimes(2);
  await pressControl('Type the code instead');
  expect(screen.queryByText('Camera access is off')).toBeNull();
  expect(screen.getByLabelText('Surname')).toHaveDisplayValue('Test');
});

it('offers a retry if the camera does not start', async () => {
  await openScanner();
  fireEvent(screen.getByTestId('camera'), 'mountError');
  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  await pressControl('Retry');
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});
