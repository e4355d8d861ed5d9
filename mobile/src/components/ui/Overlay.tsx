import { useEffect, useId, useState, type PropsWithChildren } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const mountedOverlayIds = new Set<string>();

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
  const id = useId();
  const [isStacked] = useState(() => mountedOverlayIds.size > 0);

  useEffect(() => {
    mountedOverlayIds.add(id);
    return () => void mountedOverlayIds.delete(id);
  }, [id]);

  if (Platform.OS === 'ios' && isStacked) return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
