import { GATEWAY_ERROR_CODES, type DeviceType, type GatewayErrorCode } from '@stayfob/contracts';
import type { CommandState } from '../hooks/useCommand';
import type { Translator } from '../locales';
import { formatFloor } from './formatFloor';
import { translateError } from './translateError';

export interface CommandMessage {
  /** What happened. */
  title: string;
  /** The cause and what to do next. */
  hint?: string;
}

const TEXT_GROUP_BY_DEVICE_TYPE: Partial<Record<DeviceType, 'door' | 'lift'>> = {
  door_lock: 'door',
  area_door: 'door',
  lift: 'lift',
};

export function findGatewayErrorCode(gatewayError: string | null): GatewayErrorCode | undefined {
  return GATEWAY_ERROR_CODES.find((code) => code === gatewayError);
}

/** Returns `message` as one text, for an announcement. */
export function joinMessage({ title, hint }: CommandMessage): string {
  return hint ? `${title}. ${hint}.` : title;
}

/** Returns the user-facing text of a state or outcome, or null unless it is a failure. */
export function describeCommandFailure(
  state: CommandState,
  deviceType: DeviceType,
  translator: Translator,
): CommandMessage | null {
  const { t } = translator;
  const group = TEXT_GROUP_BY_DEVICE_TYPE[deviceType] ?? 'device';
  switch (state.status) {
    case 'idle':
    case 'pending':
    case 'acked':
      return null;
    case 'timeout':
      return { title: t(`access.failure.${group}.timeout`) };
    case 'failed': {
      const cause = (group === 'door' && findGatewayErrorCode(state.gatewayError)) || 'other';
      return {
        title: t(`access.failure.${group}.failed`),
        hint: t(`access.failure.causes.${cause}`),
      };
    }
    case 'undelivered':
      return {
        title: t(`access.failure.${group}.failed`),
        hint: t('access.failure.undeliveredHint'),
      };
    case 'unknown':
      return { title: t('access.failure.unknown'), hint: t(`access.failure.${group}.unknownHint`) };
    case 'rate_limited':
      return {
        title: t('access.rateLimited.title', { seconds: state.secondsLeft }),
        hint: t('access.rateLimited.hint'),
      };
    case 'refused': {
      const floor = state.params?.floor;
      return state.error.reason === 'not_granted' && floor !== undefined
        ? { title: t('access.lift.notGranted', { floor: formatFloor(floor) }) }
        : { title: translateError(state.error, translator) };
    }
  }
}
