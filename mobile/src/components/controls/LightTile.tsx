import { DeviceTile } from './DeviceTile';
import { useDeviceControl, type TileProps } from './useDeviceControl';

export function LightTile(props: TileProps) {
  return <DeviceTile control={useDeviceControl(props)} />;
}
