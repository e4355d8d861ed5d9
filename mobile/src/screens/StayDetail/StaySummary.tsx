import type { Stay } from '@stayfob/contracts';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { Button, Card, ListItem } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { spacing } from '../../theme';
import { countDays } from '../../utils/localDate';
import type { StayAction } from './StayActionSheet';

interface StaySummaryProps {
  stay: Stay;
  timeZone: string;
  /** Undefined for a finished stay. */
  onAction?: (action: StayAction) => void;
}

export function StaySummary({ stay, timeZone, onAction }: StaySummaryProps) {
  const { t } = useTranslation();
  const { formatDateRange, formatDateTime } = useDateFormatter(timeZone);
  const navigation = useStackNavigation();
  const roomId = stay.room_id;
  const nights = t('stay.nightCount', { count: countDays(stay.starts_on, stay.ends_on) });
  const noRoomText = t(
    stay.status === 'booked' ? 'staffStays.detail.roomAtCheckIn' : 'staffStays.detail.noRoom',
  );
  return (
    <>
      <Card>
        <ListItem icon={UserRound} title={stay.surname} subtitle={stay.guest_email} />
        <ListItem
          icon={CalendarDays}
          title={formatDateRange(stay.starts_on, stay.ends_on)}
          subtitle={`${nights} · ${t('stay.guestCount', { count: stay.guests })}`}
        />
        <ListItem
          icon={BedDouble}
          title={stay.room_number ? t('access.roomNumber', { room: stay.room_number }) : noRoomText}
          subtitle={stay.room_type_name}
          onPress={roomId ? () => navigation.navigate('RoomDetail', { roomId }) : undefined}
        />
        {stay.checked_in_at !== null && (
          <ListItem
            icon={LogIn}
            title={t('staffStays.detail.arrived')}
            subtitle={formatDateTime(stay.checked_in_at)}
          />
        )}
        {stay.checked_out_at !== null && (
          <ListItem
            icon={LogOut}
            title={t('staffStays.detail.departed')}
            subtitle={formatDateTime(stay.checked_out_at)}
          />
        )}
      </Card>
      {onAction && (
        <View style={styles.buttons}>
          <Button
            label={t('staffStays.extend.title')}
            variant="secondary"
            style={styles.button}
            onPress={() => onAction('extend')}
          />
          <Button
            label={t(stay.room_id ? 'staffStays.move.title' : 'staffStays.move.assignTitle')}
            variant="secondary"
            style={styles.button}
            onPress={() => onAction('move')}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
