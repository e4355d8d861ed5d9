import type { GuestStay } from '@stayfob/contracts';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { formatFloor } from '../../utils/formatFloor';
import { Text } from '../ui';

/** A longer room number, such as "Garden Suite", does not fit at the display size. */
const MAX_DISPLAY_NUMBER_LENGTH = 5;

interface KeyCardFrameProps extends PropsWithChildren {
  stay: Pick<GuestStay, 'hotel' | 'room'>;
  /** A line below the floor. */
  note?: string;
}

/** The card with the hotel, floor and room number. Its children use the `keyCard*` colours. */
export function KeyCardFrame({ stay: { hotel, room }, note, children }: KeyCardFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View>
        <View style={styles.line}>
          <Text
            variant="secondary"
            color="keyCardSecondaryText"
            numberOfLines={2}
            style={styles.hotelName}
          >
            {hotel.name}
          </Text>
          <Text variant="secondary" color="keyCardSecondaryText">
            {t('access.floor', { floor: formatFloor(room.floor) })}
          </Text>
        </View>
        <View style={[styles.line, styles.wrapped]}>
          <Text
            role="heading"
            aria-level={2}
            aria-label={t('access.roomNumber', { room: room.number })}
            variant={room.number.length > MAX_DISPLAY_NUMBER_LENGTH ? 'title' : 'display'}
            color="keyCardText"
            style={styles.roomNumber}
          >
            {room.number}
          </Text>
          {note ? (
            <Text variant="secondary" color="keyCardSecondaryText">
              {note}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg + 2,
    borderRadius: radii.keyCard,
    backgroundColor: colors.keyCard,
  },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: spacing.xs },
  wrapped: { flexWrap: 'wrap' },
  hotelName: { flex: 1 },
  roomNumber: { flexShrink: 1 },
}));
