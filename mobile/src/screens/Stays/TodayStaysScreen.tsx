import { useInfiniteQuery } from '@tanstack/react-query';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { EmptyState, ListScreen } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import type { StackScreenProps } from '../../navigation/types';
import { createStaysQuery } from '../../queries/staffQueries';
import { StayItem } from './StayItem';

export function TodayStaysScreen({ route, navigation }: StackScreenProps<'TodayStays'>) {
  const { t } = useTranslation();
  const { today } = route.params;
  const stays = useInfiniteQuery(createStaysQuery({ today }));
  return (
    <ListScreen
      title={t(`staffStays.${today}.title`)}
      query={stays}
      items={stays.data}
      renderItem={(stay) => <StayItem stay={stay} />}
      empty={
        <EmptyState
          icon={today === 'arrivals' ? LogIn : LogOut}
          title={t(`staffStays.${today}.emptyTitle`)}
          message={t(`staffStays.${today}.emptyMessage`)}
          action={{
            label: t('staffStays.list.showAll'),
            onPress: () => navigation.popTo('StaffTabs', { screen: 'Stays' }),
          }}
        />
      }
    />
  );
}
