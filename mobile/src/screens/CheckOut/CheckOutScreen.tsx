import { useEffect } from 'react';
import { StayOverview } from '../../components/stay/StayOverview';
import { Button, ConfirmationSheet, Notice, Screen } from '../../components/ui';
import { useConnection } from '../../context/ConnectionContext';
import { useTranslation } from '../../context/LanguageContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useGuestStay } from '../../hooks/useGuestStay';
import { useCheckOut } from '../../hooks/useGuestStayMutations';
import type { StackScreenProps } from '../../navigation/types';

export function CheckOutScreen({ navigation }: StackScreenProps<'CheckOut'>) {
  const { t } = useTranslation();
  const { isConnected } = useConnection();
  const { data: stay } = useGuestStay();
  const { mutateAsync: checkOut, isPending } = useCheckOut();
  const confirmation = useDisclosure();

  // Another phone, staff or the automatic check-out can also end the stay.
  useEffect(() => {
    if (stay === null) navigation.popTo('GuestTabs', { screen: 'MyStay' });
  }, [stay, navigation]);

  return (
    <Screen
      title={t('stay.checkOut.title')}
      footer={
        <Button
          label={t('stay.checkOut.submit')}
          loading={isPending}
          disabled={!isConnected || !stay}
          onPress={confirmation.open}
        />
      }
    >
      {stay && (
        <>
          <StayOverview stay={stay} endTitle={t('stay.checkOut.deadline')} />
          <Notice variant="warning" message={t('stay.checkOut.consequence')} />
          {confirmation.isOpen && (
            <ConfirmationSheet
              title={t('stay.checkOut.confirmTitle', { room: stay.room.number })}
              message={t('stay.checkOut.confirmMessage')}
              confirmLabel={t('stay.checkOut.action')}
              onConfirm={() => checkOut(stay.id)}
              onClose={confirmation.close}
            />
          )}
        </>
      )}
    </Screen>
  );
}
