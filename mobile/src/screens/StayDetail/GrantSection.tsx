import type { Area, Stay } from '@stayfob/contracts';
import { useQuery } from '@tanstack/react-query';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { Card, Heading, ListItem, QueryView, Text } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { areasQuery } from '../../queries/staffQueries';
import { GrantItem } from './GrantItem';

/** Orders lifts last, as the access check does. */
const compareAreaKinds = (left: Area, right: Area) =>
  Number(left.kind === 'lift') - Number(right.kind === 'lift');

export function GrantSection({ stay }: { stay: Stay }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useQuery(areasQuery);
  const title = t('staffStays.grants.title');
  return (
    <>
      <Heading title={title} />
      <Text variant="secondary">
        {t(`staffStays.grants.${stay.status === 'booked' ? 'bookedHint' : 'checkedInHint'}`)}
      </Text>
      <QueryView query={query}>
        {(areas) => (
          <Card role="group" aria-label={title}>
            {[...areas].sort(compareAreaKinds).map((area) => (
              <GrantItem key={area.id} stay={stay} area={area} />
            ))}
            {areas.length === 0 && (
              <ListItem
                icon={DoorOpen}
                title={t('staffStays.grants.emptyTitle')}
                subtitle={t('staffStays.grants.emptyMessage')}
                onPress={() => navigation.popTo('StaffTabs', { screen: 'Areas' })}
              />
            )}
          </Card>
        )}
      </QueryView>
    </>
  );
}
