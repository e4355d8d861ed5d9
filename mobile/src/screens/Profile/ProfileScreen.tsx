import { useInfiniteQuery } from '@tanstack/react-query';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { AccessEventListScreen } from '../../components/accessLog/AccessEventListScreen';
import { EmptyState, Heading } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useGuestStay } from '../../hooks/useGuestStay';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { createAccessHistoryQuery } from '../../queries/accessEventsQuery';
import { ProfileSettings } from './ProfileSettings';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const stayQuery = useGuestStay();
  const stay = stayQuery.data;
  const events = useInfiniteQuery({
    ...createAccessHistoryQuery(stay?.id),
    enabled: Boolean(stay),
  });

  return (
    <AccessEventListScreen
      title={t('common.tabs.Profile')}
      viewerRole="guest"
      timeZone={stay?.hotel.timezone ?? 'UTC'}
      query={stay ? events : stayQuery}
      items={events.data}
      sectionLevel={3}
      header={
        <>
          <ProfileSettings />
          <Heading title={t('accessLog.history.title')} />
        </>
      }
      empty={
        <EmptyState
          icon={ScrollText}
          title={t('accessLog.history.emptyTitle')}
          message={t('accessLog.history.emptyMessage')}
          action={{
            label: t(stay ? 'accessLog.history.emptyAction' : 'access.noStay.action'),
            variant: 'secondary',
            onPress: () => navigation.popTo('GuestTabs', { screen: stay ? 'Room' : 'MyStay' }),
          }}
        />
      }
    />
  );
}
