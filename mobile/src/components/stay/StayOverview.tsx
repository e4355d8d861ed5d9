import type { GuestStay } from '@stayfob/contracts';
import Clock from 'lucide-react-native/icons/clock';
import LogIn from 'lucide-react-native/icons/log-in';
import type { PropsWithChildren } from 'react';
import { useTranslation } from '../../context/LanguageContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { KeyCardFrame } from '../keyCard/KeyCardFrame';
import { Card, ListItem, Text } from '../ui';

interface StayOverviewProps extends PropsWithChildren {
  stay: GuestStay;
  /** The title of the row with `access_ends_at`. */
  endTitle: string;
}

/** The key card and the times of a stay. `children` are further rows. */
export function StayOverview({ stay, endTitle, children }: StayOverviewProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter(stay.hotel.timezone);
  return (
    <>
      <KeyCardFrame stay={stay}>
        <Text variant="secondary" color="keyCardSecondaryText">
          {`${stay.room_type.name}, ${t('stay.guestCount', { count: stay.guests })}`}
        </Text>
      </KeyCardFrame>
      <Card>
        <ListItem
          icon={LogIn}
          title={t('stay.checkedIn')}
          subtitle={formatDateTime(stay.checked_in_at)}
        />
        <ListItem icon={Clock} title={endTitle} subtitle={formatDateTime(stay.access_ends_at)} />
        {children}
      </Card>
    </>
  );
}
