import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState } from 'react';
import { AppState, Linking, StyleSheet, View } from 'react-native';
import { EmptyState, Text } from '../components/ui';
import { useTranslation } from '../context/LanguageContext';
import type { QrScannerProps } from '../context/ServicesContext';
import { createThemedStyles } from '../context/ThemeContext';
import { radii } from '../theme';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function NativeQrScanner({ onScan }: QrScannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [permission, requestPermission, getPermission] = useCameraPermissions({ request: true });
  const [hasMountFailed, setHasMountFailed] = useState(false);

  // The user may have granted the permission in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void getPermission();
    });
    return () => subscription.remove();
  }, [getPermission]);

  if (permission && !permission.granted) {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('stay.scan.refusedTitle')}
        message={t('stay.scan.refusedMessage')}
        action={
          permission.canAskAgain
            ? { label: t('stay.scan.allow'), onPress: () => void requestPermission() }
            : { label: t('stay.scan.openSettings'), onPress: () => void Linking.openSettings() }
        }
      />
    );
  }
  if (hasMountFailed) {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('stay.scan.unavailable')}
        action={{ label: t('common.retry'), onPress: () => setHasMountFailed(false) }}
      />
    );
  }
  return (
    <>
      <View style={styles.viewfinder}>
        {permission && (
          <CameraView
            facing="back"
            barcodeScannerSettings={BARCODE_SETTINGS}
            onBarcodeScanned={({ data }) => onScan(data)}
            onMountError={() => setHasMountFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.frame} />
      </View>
      <Text color="secondaryText" align="center">
        {t('stay.scan.instructions')}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.keyCard,
    backgroundColor: colors.keyCard,
  },
  frame: {
    width: '64%',
    aspectRatio: 1,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.keyCardProgress,
  },
}));
