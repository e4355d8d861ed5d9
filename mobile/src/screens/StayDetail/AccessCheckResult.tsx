import { MINUTE_MS, type AccessDecision, type Instant, type Stay } from '@stayfob/contracts';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { hasReason } from '../../api/ApiError';
import { Card, Icon, ListItem, Notice, QueryView, Spinner, Text } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { createAccessCheckQuery } from '../../queries/staffQueries';
import { serverClock } from '../../utils/serverClock';
import { translateError } from '../../utils/translateError';
import { describeDecision } from './accessText';

/** Opening hours and the end of access take effect at the start of a minute, without an event. */
const getNextMinuteDelay = () => MINUTE_MS - (serverClock.getTime() % MINUTE_MS);

function DecisionIcon({ result, floors }: Pick<AccessDecision, 'result'> & { floors: number[] }) {
  if (result === 'granted') return <Icon icon={CircleCheck} color="success" size={24} />;
  if (floors.length > 0) return <Icon icon={CircleAlert} color="warning" size={24} />;
  return <Icon icon={Ban} color="danger" size={24} />;
}

interface AccessCheckResultProps {
  stay: Stay;
  /** Undefined selects the current time. */
  at: Instant | undefined;
  timeZone: string;
}

export function AccessCheckResult({ stay, at, timeZone }: AccessCheckResultProps) {
  const translator = useTranslation();
  const { t } = translator;
  const { formatDateTime } = useDateFormatter(timeZone);
  const query = useQuery({
    ...createAccessCheckQuery(stay.id, at),
    placeholderData: keepPreviousData,
    refetchInterval: at ? false : getNextMinuteDelay,
    meta: { isErrorHandled: true },
  });
  // After a check-out, a refetch fails with `invalid_status` just before this component unmounts.
  const hasRefetchError = query.isError && !hasReason(query.error, 'invalid_status');
  const roomName = t('access.roomNumber', { room: stay.room_number ?? '' });

  return (
    <QueryView query={query}>
      {(check) => (
        <>
          <Text variant="secondary">
            {t('staffStays.check.resultTime', { time: formatDateTime(check.at) })}
          </Text>
          {hasRefetchError && (
            <Notice variant="warning" message={translateError(query.error, translator)} />
          )}
          <Card
            role="group"
            aria-label={t('staffStays.check.title')}
            aria-live="polite"
            aria-busy={query.isPlaceholderData}
          >
            {[{ ...check.room_door, id: stay.id, name: roomName, floors: [] }, ...check.areas].map(
              (target) => (
                <ListItem
                  key={target.id}
                  leading={<DecisionIcon result={target.result} floors={target.floors} />}
                  title={target.name}
                  subtitle={describeDecision(target, target.floors, t)}
                  accessory={query.isPlaceholderData && <Spinner />}
                />
              ),
            )}
          </Card>
        </>
      )}
    </QueryView>
  );
}
