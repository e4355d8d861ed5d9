import type { GuestStay } from '@stayfob/contracts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from '../../context/LanguageContext';
import { useGuestStay } from '../../hooks/useGuestStay';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { EmptyState, QueryView, Screen } from '../ui';

interface ActiveStayScreenProps {
  tab: 'Room' | 'Access';
  emptyIcon: LucideIcon;
  skeleton?: ReactNode;
  children: (stay: GuestStay) => ReactNode;
}

/** A guest tab whose content needs a checked-in stay. Without one it links to My Stay. */
export function ActiveStayScreen({ tab, emptyIcon, skeleton, children }: ActiveStayScreenProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const stayQuery = useGuestStay();
  const emptyState = (
    <EmptyState
      icon={emptyIcon}
      title={t('access.noStay.title')}
      message={t(`access.noStay.${tab}`)}
      action={{
        label: t('access.noStay.action'),
        onPress: () => navigation.popTo('GuestTabs', { screen: 'MyStay' }),
      }}
    />
  );
  return (
    <Screen title={t(`common.tabs.${tab}`)} onRefresh={stayQuery.refetch}>
      <QueryView query={stayQuery} skeleton={skeleton}>
        {(stay) => (stay ? children(stay) : emptyState)}
      </QueryView>
    </Screen>
  );
}
