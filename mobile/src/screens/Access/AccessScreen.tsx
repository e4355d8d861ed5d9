import type { GuestStay } from '@stayfob/contracts';
import KeyRound from 'lucide-react-native/icons/key-round';
import { ActiveStayScreen } from '../../components/access/ActiveStayScreen';
import { AreaItem } from '../../components/access/AreaItem';
import { ExpiredAccessActions } from '../../components/access/ExpiredAccessActions';
import { LiftCard } from '../../components/access/LiftCard';
import { Card, EmptyState, Heading, Notice } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useCallHotel } from '../../hooks/useCallHotel';
import { useHasPassed } from '../../hooks/useServerClock';
import { getLocalTime } from '../../utils/localDate';

export function AccessScreen() {
  return (
    <ActiveStayScreen tab="Access" emptyIcon={KeyRound}>
      {(stay) => <AreaList stay={stay} />}
    </ActiveStayScreen>
  );
}

function AreaList({ stay }: { stay: GuestStay }) {
  const { t } = useTranslation();
  const { hotel, areas, access_ends_at } = stay;
  const isExpired = useHasPassed(access_ends_at);
  const callHotel = useCallHotel(hotel);
  const doorAreas = areas.filter((area) => area.kind !== 'lift');
  const lifts = areas.filter((area) => area.kind === 'lift');

  return (
    <>
      {isExpired && (
        <>
          <Notice
            variant="warning"
            message={t('access.expired.title', {
              time: getLocalTime(access_ends_at, hotel.timezone),
            })}
          />
          <ExpiredAccessActions hotel={hotel} />
        </>
      )}
      {areas.length === 0 && !isExpired && (
        <EmptyState
          icon={KeyRound}
          title={t('access.area.emptyTitle')}
          message={t('access.area.emptyMessage')}
          action={callHotel && { label: t('access.help.call'), onPress: callHotel }}
        />
      )}
      {doorAreas.length > 0 && (
        <Card>
          {doorAreas.map((area) => (
            <AreaItem key={area.id} area={area} stay={stay} />
          ))}
        </Card>
      )}
      {lifts.length > 0 && <Heading title={t('access.lift.heading', { count: lifts.length })} />}
      {lifts.map((lift) => (
        <LiftCard key={lift.id} area={lift} stay={stay} />
      ))}
    </>
  );
}
