import Lamp from 'lucide-react-native/icons/lamp';
import { DeviceTile } from './DeviceTile';
import { useDeviceControl, type TileProps } from './useDeviceControl';

export function LightTile(props: TileProps) {
  return <DeviceTile control={useDeviceControl(props)} icon={Lamp} />;
}
