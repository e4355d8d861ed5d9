import type { GuestArea, GuestStay } from '@stayfob/contracts';
import { useEffect } from 'react';
import { useCommand } from '../../hooks/useCommand';
import { useHasPassed } from '../../hooks/useServerClock';

export interface AreaControlProps {
  area: GuestArea;
  stay: GuestStay;
}

/** A closed area stays enabled, so that the server decides and logs the attempt. */
export function useAreaCommand({ area, stay }: AreaControlProps) {
  const { isAvailable, clearRefusal, ...command } = useCommand(area.device);
  const isExpired = useHasPassed(stay.access_ends_at);

  useEffect(() => {
    if (area.is_open && !isExpired) clearRefusal();
  }, [area.is_open, isExpired, clearRefusal]);

  return {
    ...command,
    isExpired,
    isEnabled: isAvailable && !isExpired && command.state.status !== 'rate_limited',
  };
}
