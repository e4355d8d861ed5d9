import { useQuery } from '@tanstack/react-query';
import HotelIcon from 'lucide-react-native/icons/hotel';
import Tags from 'lucide-react-native/icons/tags';
import { Card, Heading, ListItem, ListSkeleton, QueryView, Screen } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { StackScreenProps } from '../../navigation/types';
import { hotelQuery } from '../../queries/staffQueries';
import { ProfileSettings } from '../Profile/ProfileSettings';
import { HotelFormSheet } from './HotelFormSheet';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const hotel = useQuery(hotelQuery);
  const hotelSheet = useDisclosure();
  return (
    <>
      <Screen title={t('staff.settings.title')}>
        <QueryView query={hotel} skeleton={<ListSkeleton rowCount={2} />}>
          {({ name }) => (
            <Card>
              <ListItem
                icon={HotelIcon}
                title={t('staff.hotel.title')}
                subtitle={name}
                onPress={hotelSheet.open}
              />
              <ListItem
                icon={Tags}
                title={t('staff.roomTypes.title')}
                subtitle={t('staff.roomTypes.summary')}
                onPress={() => navigation.navigate('RoomTypes')}
              />
            </Card>
          )}
        </QueryView>
        <Heading title={t('common.tabs.Profile')} />
        <ProfileSettings />
      </Screen>
      {hotelSheet.isOpen && hotel.data && (
        <HotelFormSheet hotel={hotel.data} onClose={hotelSheet.close} />
      )}
    </>
  );
}
