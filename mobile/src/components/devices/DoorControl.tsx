import type { DeviceSummary } from '@stayfob/contracts';
import KeyRound from 'lucide-react-native/icons/key-round';
import { View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { useCommand } from '../../hooks/useCommand';
import { useCommandFeedback } from '../../hooks/useCommandFeedback';
import { useDisclosure } from '../../hooks/useDisclosure';
import { OpenButton } from '../access/OpenButton';
import { ConfirmationSheet, ListItem, type Confirmation } from '../ui';
import { CommandFailure } from './CommandFailure';
import { describeReportedState } from './describeReportedState';

interface DoorControlProps {
  device: DeviceSummary;
  /** Replaces the device's name and state. */
  title?: string;
  /** If set, the door unlocks only after this confirmation. */
  confirmation?: Pick<Confirmation, 'title' | 'message'> | null;
}

export function DoorControl({ device: fetchedDevice, title, confirmation }: DoorControlProps) {
  const translator = useTranslation();
  const { t } = translator;
  const confirmationSheet = useDisclosure();
  const { device, state, isAvailable, sendCommand } = useCommand(fetchedDevice);
  const failure = useCommandFeedback(state, device.type, {
    pending: t('access.area.pending'),
    acked: t('access.unlock.opened'),
  });
  const unlockDoor = () => void sendCommand('unlock');
  const stateText = device.online
    ? describeReportedState(device.state, translator)
    : t('common.offline');

  return (
    <View role="group" aria-label={device.name}>
      <ListItem
        icon={KeyRound}
        iconColor={device.online ? 'accent' : 'outline'}
        title={title ?? device.name}
        subtitle={title ? undefined : stateText}
        subtitleColor={device.online ? undefined : 'warning'}
        action={
          <OpenButton
            name={device.name}
            status={state.status}
            isGreyedOut={!device.online}
            disabled={!isAvailable || state.status === 'rate_limited'}
            onPress={confirmation ? confirmationSheet.open : unlockDoor}
          />
        }
      />
      <CommandFailure state={state} failure={failure} />
      {confirmationSheet.isOpen && confirmation && (
        <ConfirmationSheet
          {...confirmation}
          confirmLabel={t('access.unlock.confirm')}
          onConfirm={unlockDoor}
          onClose={confirmationSheet.close}
        />
      )}
    </View>
  );
}
