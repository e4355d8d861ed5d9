import { useQuery, useQueryClient } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { IconButton, QueryView, Screen } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import type { StackScreenProps } from '../../navigation/types';
import { createStayQuery, hotelQuery } from '../../queries/staffQueries';
import { AccessCheckSection } from './AccessCheckSection';
import { BookingCodeCard } from './BookingCodeCard';
import { GrantSection } from './GrantSection';
import { StayActions } from './StayActions';
import { StayActionSheet, type StayAction } from './StayActionSheet';
import { StaySummary } from './StaySummary';

export function StayDetailScreen({ route }: StackScreenProps<'StayDetail'>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const queryOptions = createStayQuery(route.params.stayId);
  const stayQuery = useQuery(queryOptions);
  const settingsQuery = useQuery(hotelQuery);
  // A sheet stays open when the stay's status changes, so that its refusal can name the cause.
  const [action, setAction] = useState<StayAction>();
  const { data: stay } = stayQuery;
  const { data: hotel } = settingsQuery;
  const isEditable = stay?.status === 'booked' || stay?.status === 'checked_in';

  return (
    <>
      <Screen
        title={stay?.surname ?? t('staffStays.detail.title')}
        onRefresh={() => queryClient.invalidateQueries({ queryKey: queryOptions.queryKey })}
        actions={
          isEditable && (
            <IconButton
              icon={Pencil}
              label={t('staffStays.edit')}
              onPress={() => setAction('edit')}
            />
          )
        }
      >
        <QueryView<unknown> query={stay ? settingsQuery : stayQuery}>
          {() =>
            stay &&
            hotel && (
              <>
                <BookingCodeCard stay={stay} />
                <StaySummary
                  stay={stay}
                  timeZone={hotel.timezone}
                  onAction={isEditable ? setAction : undefined}
                />
                {isEditable && <GrantSection stay={stay} />}
                {stay.status === 'checked_in' && (
                  <AccessCheckSection stay={stay} timeZone={hotel.timezone} />
                )}
                <StayActions stay={stay} onAction={setAction} />
              </>
            )
          }
        </QueryView>
      </Screen>
      {action && stay && hotel && (
        <StayActionSheet
          action={action}
          stay={stay}
          hotel={hotel}
          onClose={() => setAction(undefined)}
        />
      )}
    </>
  );
}
