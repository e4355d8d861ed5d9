import type { Hotel, Stay } from '@stayfob/contracts';
import { StayFormSheet } from '../Stays/StayFormSheet';
import { ExtensionSheet } from './ExtensionSheet';
import { RoomMoveSheet } from './RoomMoveSheet';
import { StayConfirmationSheet, type ConfirmedAction } from './StayConfirmationSheet';

export type StayAction = 'edit' | 'extend' | 'move' | ConfirmedAction;

interface StayActionSheetProps {
  action: StayAction;
  stay: Stay;
  hotel: Hotel;
  onClose: () => void;
}

export function StayActionSheet({ action, hotel, ...props }: StayActionSheetProps) {
  if (action === 'edit') return <StayFormSheet {...props} />;
  if (action === 'extend') return <ExtensionSheet checkoutTime={hotel.checkout_time} {...props} />;
  if (action === 'move') return <RoomMoveSheet {...props} />;
  return <StayConfirmationSheet action={action} {...props} />;
}
