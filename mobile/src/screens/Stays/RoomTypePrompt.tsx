import { useQuery } from '@tanstack/react-query';
import Tags from 'lucide-react-native/icons/tags';
import { Card, ListItem } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { roomTypesQuery } from '../../queries/staffQueries';
import { RoomTypeFormSheet } from '../Settings/RoomTypeFormSheet';

/** Lets a hotel without room types add one without leaving the stay form. */
export function RoomTypePrompt() {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { data: roomTypes } = useQuery(roomTypesQuery);
  return (
    <>
      {roomTypes?.length === 0 && (
        <Card>
          <ListItem
            icon={Tags}
            title={t('staffStays.form.noRoomTypesTitle')}
            subtitle={t('staffStays.form.noRoomTypesMessage')}
            onPress={sheet.open}
          />
        </Card>
      )}
      {sheet.isOpen && <RoomTypeFormSheet onClose={sheet.close} />}
    </>
  );
}
