import { useEffect, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** The `setIsCovered` function of each mounted Overlay, from bottom to top. */
const overlayStack: ((isCovered: boolean) => void)[] = [];

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Android's back button and the Escape key. */
  onRequestClose: () => void;
}

/**
 * Covers the app and every earlier Overlay. On iOS a view controller presents one Modal at a time,
 * and dismissing two at once leaves one on screen, so a second Overlay is a FullWindowOverlay.
 */
export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  const [isStacked] = useState(() => overlayStack.length > 0);
  const [isCovered, setIsCovered] = useState(false);

  // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  useEffect(() => {
    overlayStack.at(-1)?.(true);
    overlayStack.push(setIsCovered);
    return () => {
      overlayStack.splice(overlayStack.indexOf(setIsCovered), 1);
      overlayStack.at(-1)?.(false);
    };
  }, []);

  if (Platform.OS === 'ios' && isStacked) {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // The default is portrait only, and an iPad rotates.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      // iOS and Android hide a covered Modal from screen readers themselves.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
