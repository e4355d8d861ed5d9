import type { Stay, StayCreate, StayUpdate } from '@stayfob/contracts';

/**
 * Returns the fields of `values` that differ from `stay`, so that saving a form does not overwrite a
 * concurrent change of another field. `locale` applies only to the e-mail for a new address.
 */
export function getStayChanges(stay: Stay, { locale, ...fields }: Partial<StayCreate>): StayUpdate {
  const changes: StayUpdate = Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== stay[name as keyof typeof fields]),
  );
  return changes.guest_email ? { ...changes, locale } : changes;
}
