import { View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { useCommandFeedback } from '../../hooks/useCommandFeedback';
import { AreaFailure } from './AreaFailure';
import { AreaHeader } from './AreaHeader';
import { OpenButton } from './OpenButton';
import { useAreaCommand, type AreaControlProps } from './useAreaCommand';

export function AreaItem({ area, stay }: AreaControlProps) {
  const { t } = useTranslation();
  const { device, state, isEnabled, isExpired, sendCommand } = useAreaCommand({ area, stay });
  const failure = useCommandFeedback(state, device.type, {
    pending: t('access.area.pending'),
    acked: `${area.name}: ${t('access.unlock.opened')}`,
  });
  const isGreyedOut = !area.is_open || !device.online || isExpired;

  return (
    <View role="group" aria-label={area.name}>
      <AreaHeader
        area={area}
        timeZone={stay.hotel.timezone}
        isGreyedOut={isGreyedOut}
        action={
          <OpenButton
            name={area.name}
            status={state.status}
            isGreyedOut={isGreyedOut}
            disabled={!isEnabled}
            onPress={() => void sendCommand('unlock')}
          />
        }
      />
      {!isExpired && (
        <AreaFailure
          hotel={stay.hotel}
          state={state}
          failure={failure}
          isDeviceOnline={device.online}
        />
      )}
    </View>
  );
}
