import type { DeviceSummary } from '@stayfob/contracts';
import KeyRound from 'lucide-react-native/icons/key-round';
import { View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { useCommand } from '../../hooks/useCommand';
import { formatFloorList } from '../../utils/floorList';
import { FloorGrid } from '../access/FloorGrid';
import { ListItem } from '../ui';
import { CommandFailure } from './CommandFailure';

export function LiftControl({ device, floors }: { device: DeviceSummary; floors: number[] }) {
  const { t } = useTranslation();
  const { state, isAvailable, sendCommand } = useCommand(device);
  return (
    <View role="group" aria-label={device.name}>
      <ListItem
        icon={KeyRound}
        iconColor={isAvailable ? 'accent' : 'outline'}
        title={t('staff.test.floors')}
        subtitle={
          floors.length > 0
            ? t('staff.floors.summary', { count: floors.length, floors: formatFloorList(floors) })
            : t('staff.test.noFloors')
        }
      />
      <FloorGrid
        floors={floors}
        state={state}
        disabled={!isAvailable || state.status === 'rate_limited'}
        onSelect={(floor) => void sendCommand('enable_floor', { floor })}
        renderFailure={(failure) => <CommandFailure state={state} failure={failure} />}
      />
    </View>
  );
}
