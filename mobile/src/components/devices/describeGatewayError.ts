import type { Translate } from '../../locales';
import { findGatewayErrorCode } from '../../utils/describeCommandFailure';

/** Translates a documented error code, and quotes any other text of the gateway. */
export function describeGatewayError(error: string | null, t: Translate): string {
  const code = findGatewayErrorCode(error);
  if (error && !code) return t('staff.failedCommands.causes.message', { message: error });
  return t(`staff.failedCommands.causes.${code ?? 'other'}`);
}
