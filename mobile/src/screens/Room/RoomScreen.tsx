import type { GuestStay } from '@stayfob/contracts';
import BedDouble from 'lucide-react-native/icons/bed-double';
import { ActiveStayScreen } from '../../components/access/ActiveStayScreen';
import { RoomControls } from '../../components/controls/RoomControls';
import { KeyCard } from '../../components/keyCard/KeyCard';
import { Skeleton } from '../../components/ui';
import { useHasPassed } from '../../hooks/useServerClock';
import { radii } from '../../theme';

function RoomContent({ stay }: { stay: GuestStay }) {
  const isExpired = useHasPassed(stay.access_ends_at);
  return (
    <>
      <KeyCard stay={stay} />
      <RoomControls devices={stay.devices} disabled={isExpired} />
    </>
  );
}

export function RoomScreen() {
  return (
    <ActiveStayScreen
      tab="Room"
      emptyIcon={BedDouble}
      skeleton={<Skeleton height={366} radius={radii.keyCard} />}
    >
      {(stay) => <RoomContent stay={stay} />}
    </ActiveStayScreen>
  );
}
