import { ListSkeleton, QueryView, Screen, Skeleton } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useGuestStay } from '../../hooks/useGuestStay';
import { radii } from '../../theme';
import { ActiveStay } from './ActiveStay';
import { BookingForm } from './BookingForm';

export function MyStayScreen() {
  const { t } = useTranslation();
  const stayQuery = useGuestStay();
  const skeleton = (
    <>
      <Skeleton height={176} radius={radii.keyCard} />
      <ListSkeleton />
    </>
  );
  return (
    <Screen title={t('common.tabs.MyStay')} onRefresh={stayQuery.refetch}>
      <QueryView query={stayQuery} skeleton={skeleton}>
        {(stay) => (stay ? <ActiveStay stay={stay} /> : <BookingForm />)}
      </QueryView>
    </Screen>
  );
}
