import { View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { Card } from '../ui';
import { AreaFailure } from './AreaFailure';
import { AreaHeader } from './AreaHeader';
import { FloorGrid } from './FloorGrid';
import { useAreaCommand, type AreaControlProps } from './useAreaCommand';

export function LiftCard({ area, stay }: AreaControlProps) {
  const { t } = useTranslation();
  const { device, state, isEnabled, isExpired, sendCommand } = useAreaCommand({ area, stay });
  return (
    <Card role="group" aria-label={area.name}>
      <View>
        <AreaHeader
          area={area}
          timeZone={stay.hotel.timezone}
          isGreyedOut={!device.online || isExpired}
          instruction={t(area.is_open ? 'access.lift.chooseFloor' : 'access.lift.ownFloorOnly')}
        />
        <FloorGrid
          floors={area.floors}
          ownFloor={stay.room.floor}
          isClosed={!area.is_open}
          state={state}
          disabled={!isEnabled}
          onSelect={(floor) => void sendCommand('enable_floor', { floor })}
          renderFailure={(failure) =>
            !isExpired && (
              <AreaFailure
                hotel={stay.hotel}
                state={state}
                failure={failure}
                isDeviceOnline={device.online}
              />
            )
          }
        />
      </View>
    </Card>
  );
}
