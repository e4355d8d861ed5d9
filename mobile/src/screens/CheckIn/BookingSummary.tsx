import type { Booking } from '@stayfob/contracts';
import Clock from 'lucide-react-native/icons/clock';
import LogIn from 'lucide-react-native/icons/log-in';
import { View } from 'react-native';
import { Card, ListItem, Text } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { radii, spacing } from '../../theme';
import { countDays } from '../../utils/localDate';

/** A longer hotel name takes more than two lines at the title size. */
const MAX_TITLE_LENGTH = 32;

export function BookingSummary({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useDateFormatter(booking.hotel.timezone);
  const nightCount = countDays(booking.starts_on, booking.ends_on);
  return (
    <>
      <View style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant={booking.hotel.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          color="keyCardText"
        >
          {booking.hotel.name}
        </Text>
        <Text color="keyCardSecondaryText">
          {`${booking.room_type.name}, ${t('stay.nightCount', { count: nightCount })}`}
        </Text>
      </View>
      <Card>
        <ListItem
          icon={LogIn}
          title={t('stay.checkIn.from')}
          subtitle={formatDateTime(booking.checkin_opens_at)}
        />
        <ListItem
          icon={Clock}
          title={t('stay.checkOut.deadline')}
          subtitle={formatDateTime(booking.access_ends_at)}
        />
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: spacing.xxs,
    padding: spacing.lg + 2,
    borderRadius: radii.keyCard,
    backgroundColor: colors.keyCard,
  },
}));
