import type { GuestStay } from '@stayfob/contracts';
import { useState } from 'react';
import { useTranslation } from '../../context/LanguageContext';
import { HelpItem } from '../access/HelpItem';
import { Card } from '../ui';
import { KeyCardFrame } from './KeyCardFrame';
import { KeyCardStatus } from './KeyCardStatus';
import { UnlockCard } from './UnlockCard';

/** The key card of a room with any number of locks, and the help rows below it. */
export function KeyCard({ stay }: { stay: GuestStay }) {
  const { t } = useTranslation();
  const [selectedLockId, setSelectedLockId] = useState<string>();
  const locks = stay.devices.filter((device) => device.type === 'door_lock');
  const selectedLock = locks.find((lock) => lock.id === selectedLockId) ?? locks[0];

  if (selectedLock) {
    return (
      <UnlockCard
        key={stay.room.id}
        stay={stay}
        locks={locks}
        selectedLock={selectedLock}
        onSelectLock={setSelectedLockId}
      />
    );
  }
  return (
    <>
      <KeyCardFrame stay={stay}>
        <KeyCardStatus title={t('access.unlock.noLock')} hint={t('access.unlock.noLockHint')} />
      </KeyCardFrame>
      <Card>
        <HelpItem hotel={stay.hotel} title={t('access.help.lockedOut')} />
      </Card>
    </>
  );
}
