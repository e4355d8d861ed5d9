import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { useCommandFeedback } from '../../hooks/useCommandFeedback';
import { spacing } from '../../theme';
import { formatFloor } from '../../utils/formatFloor';
import { Card } from '../ui';
import { AreaFailure } from './AreaFailure';
import { AreaHeader } from './AreaHeader';
import { FloorButton } from './FloorButton';
import { StatusLine } from './StatusLine';
import { useAreaCommand, type AreaControlProps } from './useAreaCommand';

const MIN_BUTTON_SIZE = 48;
const MAX_BUTTON_SIZE = 64;
const BUTTON_GAP = 10;
/** The card's content width on a phone of width 390, used until the first layout. */
const INITIAL_GRID_WIDTH = 310;

function computeGrid(floors: number[], width: number) {
  const maxColumnCount = Math.floor((width + BUTTON_GAP) / (MIN_BUTTON_SIZE + BUTTON_GAP));
  const columnCount = Math.max(1, Math.min(floors.length, maxColumnCount));
  return {
    buttonSize: Math.min(MAX_BUTTON_SIZE, (width + BUTTON_GAP) / columnCount - BUTTON_GAP),
    rows: Array.from({ length: Math.ceil(floors.length / columnCount) }, (_, rowIndex) =>
      floors.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    ),
  };
}

export function LiftCard({ area, stay }: AreaControlProps) {
  const { t } = useTranslation();
  const [gridWidth, setGridWidth] = useState(0);
  const { device, state, isEnabled, isExpired, sendCommand } = useAreaCommand({ area, stay });
  const requestedFloor = state.params?.floor ?? stay.room.floor;
  const messages = {
    pending: t('access.lift.pending', { floor: formatFloor(requestedFloor) }),
    acked: t('access.lift.ready', { floor: formatFloor(requestedFloor) }),
  };
  const failure = useCommandFeedback(state, device.type, messages);

  const { buttonSize, rows } = computeGrid(area.floors, gridWidth || INITIAL_GRID_WIDTH);
  // The result follows the row of the pressed button, so that it is on screen among 40 floors.
  const resultRowIndex =
    state.status === 'idle'
      ? 0
      : Math.max(
          0,
          rows.findIndex((floors) => floors.includes(requestedFloor)),
        );
  const result =
    state.status === 'pending' || state.status === 'acked' ? (
      <View style={styles.progress}>
        <StatusLine
          title={messages[state.status]}
          icon={state.status === 'acked' ? CircleCheck : undefined}
          color={state.status === 'acked' ? 'success' : 'secondaryText'}
        />
      </View>
    ) : (
      <AreaFailure
        hotel={stay.hotel}
        state={state}
        failure={failure}
        isDeviceOnline={device.online}
      />
    );

  return (
    <Card role="group" aria-label={area.name}>
      <View
        onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}
        style={styles.content}
      >
        <AreaHeader
          area={area}
          timeZone={stay.hotel.timezone}
          isGreyedOut={!device.online || isExpired}
          instruction={t(area.is_open ? 'access.lift.chooseFloor' : 'access.lift.ownFloorOnly')}
        />
        {rows.map((floors, rowIndex) => (
          <Fragment key={rowIndex}>
            <View style={styles.row}>
              {floors.map((floor) => (
                <FloorButton
                  key={floor}
                  floor={floor}
                  size={buttonSize}
                  status={floor === requestedFloor ? state.status : 'idle'}
                  isOwnFloor={floor === stay.room.floor}
                  isClosed={!area.is_open && floor !== stay.room.floor}
                  disabled={!isEnabled}
                  onPress={() => void sendCommand('enable_floor', { floor })}
                />
              ))}
            </View>
            {rowIndex === resultRowIndex && result}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxs },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: BUTTON_GAP,
    paddingBottom: spacing.sm,
  },
  progress: { paddingBottom: spacing.sm },
});
