import type { StayUpdate } from '@stayfob/contracts';
import { getChangedFields } from '../../utils/changedFields';

/** `locale` is not stored: it applies only to the e-mail for a new `guest_email`. */
export function getStayChanges(
  initialValues: StayUpdate | undefined,
  { locale, ...values }: StayUpdate,
): StayUpdate {
  const changes = getChangedFields(initialValues, values);
  return changes.guest_email ? { ...changes, locale } : changes;
}
