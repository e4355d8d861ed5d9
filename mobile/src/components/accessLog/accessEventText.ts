import { COMMAND_TIMEOUT_MS, SECOND_MS, type AccessEvent, type Role } from '@stayfob/contracts';
import type { Translate, Translator } from '../../locales';
import { createCalendarFormatter } from '../../utils/dateFormatter';
import { findGatewayErrorCode } from '../../utils/describeCommandFailure';
import { formatFloor } from '../../utils/formatFloor';

export function describeTarget(
  { target_type, target_name, floor }: AccessEvent,
  t: Translate,
): string {
  if (target_type === 'area') return target_name;
  return t(`accessLog.target.${target_type}`, {
    name: target_name,
    floor: floor === null ? '' : formatFloor(floor),
  });
}

export function describeUser(
  { user_name, user_email, user_role }: AccessEvent,
  t: Translate,
): string {
  const name = user_name || user_email || t('accessLog.deletedAccount');
  return user_role === 'staff' ? t('accessLog.staffName', { name }) : name;
}

/** Returns the denial's reason or the command's outcome, since "granted" does not mean "opened". */
export function describeResult(
  event: AccessEvent,
  viewerRole: Role,
  translator: Translator,
): string {
  const { t } = translator;
  if (event.reason) return t(`accessLog.denial.${viewerRole}.${event.reason}`);
  const status = event.command_status ?? 'pending';
  if (status === 'pending') return t('accessLog.pending');

  const group = event.target_type === 'lift_floor' ? 'lift' : 'door';
  if (event.late_reply_at) {
    const delayMs = Date.parse(event.late_reply_at) - Date.parse(event.at) - COMMAND_TIMEOUT_MS;
    const delay = createCalendarFormatter(translator).formatDuration(
      Math.max(1, Math.round(delayMs / SECOND_MS)),
    );
    return t(`accessLog.${group}.${event.late_reply_ok ? 'lateSuccess' : 'lateFailure'}`, {
      delay,
    });
  }
  const cause =
    status === 'failed' && group === 'door' && findGatewayErrorCode(event.command_error);
  return t(cause ? `accessLog.causes.${cause}` : `accessLog.${group}.${status}`);
}
