import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { useCommandFeedback } from '../../hooks/useCommandFeedback';
import { Button, type ButtonProps } from '../ui';
import { AreaFailure } from './AreaFailure';
import { AreaHeader } from './AreaHeader';
import { useAreaCommand, type AreaControlProps } from './useAreaCommand';

export function AreaItem({ area, stay }: AreaControlProps) {
  const { t } = useTranslation();
  const { device, state, isEnabled, isExpired, sendCommand } = useAreaCommand({ area, stay });
  const failure = useCommandFeedback(state, device.type, {
    pending: t('access.area.pending'),
    acked: `${area.name}: ${t('access.unlock.opened')}`,
  });
  const isGreyedOut = !area.is_open || !device.online || isExpired;

  function getButtonProps(): ButtonProps {
    if (state.status === 'pending')
      return {
        label: t('access.area.pending'),
        variant: 'secondary',
        'aria-busy': true,
        disabled: true,
      };
    if (state.status === 'acked')
      return {
        label: t('access.area.opened'),
        variant: 'secondary',
        color: 'success',
        icon: Check,
      };
    return {
      label: t('access.area.open'),
      'aria-label': t('access.area.openNamed', { name: area.name }),
      ...(isGreyedOut && { variant: 'secondary', color: 'secondaryText' }),
    };
  }

  return (
    <View role="group" aria-label={area.name}>
      <AreaHeader
        area={area}
        timeZone={stay.hotel.timezone}
        isGreyedOut={isGreyedOut}
        action={
          <Button
            compact
            disabled={!isEnabled}
            onPress={() => void sendCommand('unlock')}
            {...getButtonProps()}
          />
        }
      />
      <AreaFailure
        hotel={stay.hotel}
        state={state}
        failure={failure}
        isDeviceOnline={device.online}
      />
    </View>
  );
}
