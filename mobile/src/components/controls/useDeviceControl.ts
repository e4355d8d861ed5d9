import type { CommandParams, DeviceSummary } from '@stayfob/contracts';
import { useCommand } from '../../hooks/useCommand';

export interface TileProps {
  device: DeviceSummary;
  /** Disables the tile even while its device is available. */
  disabled?: boolean;
}

export function useDeviceControl({ device, disabled }: TileProps) {
  const command = useCommand(device);
  return {
    ...command,
    isDisabled: Boolean(disabled) || !command.isAvailable,
    sendParams: (params: CommandParams) => command.sendCommand('set', params),
  };
}

export type DeviceControl = ReturnType<typeof useDeviceControl>;
