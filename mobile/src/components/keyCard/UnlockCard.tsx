import type { DeviceSummary, GuestStay } from '@stayfob/contracts';
import { useState } from 'react';
import { useConnection } from '../../context/ConnectionContext';
import { useTranslation } from '../../context/LanguageContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCommand } from '../../hooks/useCommand';
import { useCommandFeedback } from '../../hooks/useCommandFeedback';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHasPassed, useHotelDate } from '../../hooks/useServerClock';
import { formatUpcomingTime } from '../../utils/openingHoursText';
import { ExpiredAccessActions } from '../access/ExpiredAccessActions';
import { HelpItem } from '../access/HelpItem';
import { Badge, Card, ConfirmationSheet } from '../ui';
import { HoldButton } from './HoldButton';
import { KeyCardFrame } from './KeyCardFrame';
import { KeyCardStatus } from './KeyCardStatus';
import { LockSelector } from './LockSelector';
import { APPEARANCE_BY_PHASE, getUnlockPhase } from './unlockAppearance';

interface UnlockCardProps {
  stay: GuestStay;
  locks: DeviceSummary[];
  selectedLock: DeviceSummary;
  onSelectLock: (lockId: string) => void;
}

export function UnlockCard({ stay, locks, selectedLock, onSelectLock }: UnlockCardProps) {
  const translator = useTranslation();
  const { t } = translator;
  const { hotel, room, access_ends_at } = stay;
  const { formatTime } = useDateFormatter(hotel.timezone);
  const today = useHotelDate(hotel.timezone);
  const isExpired = useHasPassed(access_ends_at);
  const { isConnected, isOffline } = useConnection();
  const { device, isAvailable, state, sendCommand } = useCommand(selectedLock);
  const failure = useCommandFeedback(state, device.type, {
    pending: t('access.unlock.pending'),
    acked: t('access.unlock.opened'),
  });
  const confirmation = useDisclosure();
  const [isHolding, setIsHolding] = useState(false);

  const { status } = state;
  const isEnabled = isAvailable && !isExpired && status !== 'pending' && status !== 'rate_limited';
  // An interrupted hold or confirmation does not resume when the button is enabled again.
  if (!isEnabled && isHolding) setIsHolding(false);
  if (!isEnabled && confirmation.isOpen) confirmation.close();

  const phase = getUnlockPhase({
    status,
    isHolding,
    isExpired,
    isLockOnline: device.online,
    isConnected,
    isOffline,
  });
  const { icon, ringMode = 'empty', title, hint, helpTitle } = APPEARANCE_BY_PHASE[phase];
  const message = title ? { title: t(title, { time: formatTime(access_ends_at) }) } : failure;
  const endTime = formatUpcomingTime(access_ends_at, {
    translator,
    timeZone: hotel.timezone,
    today,
  });
  const unlockDoor = () => void sendCommand('unlock');
  useAnnouncement(phase === 'expired' || phase === 'lockOffline' ? message?.title : undefined);

  return (
    <>
      <KeyCardFrame stay={stay} note={isExpired ? undefined : t('access.until', { time: endTime })}>
        {locks.length > 1 && (
          <LockSelector
            locks={locks}
            selectedId={device.id}
            disabled={isHolding || status === 'pending'}
            onSelect={onSelectLock}
          />
        )}
        <HoldButton
          label={t('access.unlock.action')}
          accessibilityHint={t('access.unlock.screenReaderHint')}
          icon={icon}
          ringMode={ringMode}
          disabled={!isEnabled}
          onHoldChange={setIsHolding}
          onHoldComplete={unlockDoor}
          onActivate={confirmation.open}
        />
        <KeyCardStatus hint={hint && t(hint)} {...message}>
          {phase === 'lockOffline' && <Badge label={t('common.offline')} color="warning" />}
        </KeyCardStatus>
      </KeyCardFrame>
      {phase === 'expired' && <ExpiredAccessActions hotel={hotel} />}
      {helpTitle && (
        <Card>
          <HelpItem hotel={hotel} title={t(helpTitle)} />
        </Card>
      )}
      {confirmation.isOpen && (
        <ConfirmationSheet
          variant="primary"
          title={t('access.unlock.confirmTitle', {
            room: locks.length > 1 ? `${room.number} (${device.name})` : room.number,
          })}
          message={t('access.unlock.confirmMessage')}
          confirmLabel={t('access.unlock.confirm')}
          onConfirm={unlockDoor}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
