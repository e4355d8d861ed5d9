import { useQueryClient } from '@tanstack/react-query';
import { showToast } from '../components/ui/Toast';
import { useTranslation } from '../context/LanguageContext';
import { refreshQueries } from '../queries/queryClient';
import { PROPERTY_RESOURCES, queryKeys } from '../queries/queryKeys';

/**
 * Completes a write to the hotel, a room type, a room, a device or an area. It refetches without
 * waiting for `hotel:update`, which is throttled and needs the socket.
 */
export function usePropertyWrite() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const refreshResources = () =>
    Promise.all(
      PROPERTY_RESOURCES.map((name) => refreshQueries(queryClient, { queryKey: queryKeys[name] })),
    );

  async function saveRecord<Saved>(request: Promise<Saved>): Promise<Saved> {
    const record = await request;
    // A form that is reopened at once must start from the saved values.
    await refreshResources();
    showToast(t('staff.saved'));
    return record;
  }

  async function deleteRecord(request: Promise<unknown>): Promise<void> {
    await request;
    void refreshResources();
    showToast(t('staff.deleted'));
  }

  return { saveRecord, deleteRecord };
}
