import BedDouble from 'lucide-react-native/icons/bed-double';
import { ActiveStayScreen } from '../../components/access/ActiveStayScreen';
import { KeyCard } from '../../components/keyCard/KeyCard';
import { Skeleton } from '../../components/ui';
import { radii } from '../../theme';

export function RoomScreen() {
  return (
    <ActiveStayScreen
      tab="Room"
      emptyIcon={BedDouble}
      skeleton={<Skeleton height={366} radius={radii.keyCard} />}
    >
      {(stay) => <KeyCard stay={stay} />}
    </ActiveStayScreen>
  );
}
