import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { hasReason } from '../../api/ApiError';
import { useTranslation } from '../../context/LanguageContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHotelTimeQuery } from '../../hooks/useHotelTimeQuery';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { EmptyState, IconButton, QueryView, Screen, type QueryState } from '../ui';

interface RecordScreenProps<Data> {
  title: string | undefined;
  query: QueryState<Data>;
  editLabel: string;
  renderForm: (record: Data, props: { onDeleted: () => void; onClose: () => void }) => ReactNode;
  children: (record: Data, timeZone: string) => ReactNode;
}

/** The detail screen of a record that staff can edit, and that another user may delete. */
export function RecordScreen<Data>({
  title,
  query: recordQuery,
  editLabel,
  renderForm,
  children,
}: RecordScreenProps<Data>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formSheet = useDisclosure();
  const { query, timeZone } = useHotelTimeQuery(recordQuery);
  const goBack = () => navigation.goBack();

  if (hasReason(recordQuery.error, 'not_found')) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={Trash}
          title={t('staff.recordDeleted')}
          action={{ label: t('staff.backToList'), onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <>
      <Screen
        title={title}
        actions={
          query.data !== undefined && (
            <IconButton icon={Pencil} label={editLabel} onPress={formSheet.open} />
          )
        }
        onRefresh={query.refetch}
      >
        <QueryView query={query}>{(record) => children(record, timeZone)}</QueryView>
      </Screen>
      {formSheet.isOpen &&
        query.data !== undefined &&
        renderForm(query.data, { onDeleted: goBack, onClose: formSheet.close })}
    </>
  );
}
