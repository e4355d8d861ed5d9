import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import type { CommandState } from '../../hooks/useCommand';
import { useCommandFeedback } from '../../hooks/useCommandFeedback';
import { spacing } from '../../theme';
import type { CommandMessage } from '../../utils/describeCommandFailure';
import { formatFloor } from '../../utils/formatFloor';
import { FloorButton } from './FloorButton';
import { StatusLine } from './StatusLine';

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

interface FloorGridProps {
  floors: number[];
  /** The floor of the guest's room, which stays available while the lift is closed. */
  ownFloor?: number;
  isClosed?: boolean;
  state: CommandState;
  disabled: boolean;
  onSelect: (floor: number) => void;
  renderFailure: (failure: CommandMessage | null) => ReactNode;
}

/** A lift's floor buttons, with the progress and result of the newest command. */
export function FloorGrid({
  floors,
  ownFloor,
  isClosed = false,
  state,
  disabled,
  onSelect,
  renderFailure,
}: FloorGridProps) {
  const { t } = useTranslation();
  const [gridWidth, setGridWidth] = useState(0);
  const requestedFloor = state.params?.floor ?? 0;
  const messages = {
    pending: t('access.lift.pending', { floor: formatFloor(requestedFloor) }),
    acked: t('access.lift.ready', { floor: formatFloor(requestedFloor) }),
  };
  const failure = useCommandFeedback(state, 'lift', messages);

  const { buttonSize, rows } = computeGrid(floors, gridWidth || INITIAL_GRID_WIDTH);
  // The result follows the row of the pressed button, so that it is on screen among 40 floors.
  const requestedRowIndex = rows.findIndex((row) => row.includes(requestedFloor));
  const resultRowIndex = state.status === 'idle' ? 0 : Math.max(0, requestedRowIndex);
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
      renderFailure(failure)
    );

  return (
    <View onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)} style={styles.content}>
      {rows.map((row, rowIndex) => (
        <Fragment key={rowIndex}>
          <View style={styles.row}>
            {row.map((floor) => (
              <FloorButton
                key={floor}
                floor={floor}
                size={buttonSize}
                status={floor === requestedFloor ? state.status : 'idle'}
                isOwnFloor={floor === ownFloor}
                isClosed={isClosed && floor !== ownFloor}
                disabled={disabled}
                onPress={() => onSelect(floor)}
              />
            ))}
          </View>
          {rowIndex === resultRowIndex && result}
        </Fragment>
      ))}
    </View>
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
