import type { Appointment } from '@townbell/contract/administration';
import type { Area, AreaQuery } from '@townbell/contract/areas';
import { useRead, type Read } from './reading';
import { useSend, useShareCsv } from './sending';

export const useArea = (unitId: string, params: AreaQuery): Read<Area> =>
  useRead({ topic: 'people', path: `/areas/${unitId}`, params });

export function useShareAreaReport(): (area: Area) => Promise<void> {
  const shareCsv = useShareCsv();
  return ({ unit, month }) => {
    const name = unit.name.toLowerCase().replace(/[^a-z0-9]+/g, '-');
    return shareCsv(`/areas/${unit.id}/report.csv?month=${month}`, `${name}-${month}`);
  };
}

interface Appointments {
  appoint: (userId: string, scopeUnitId: string) => Promise<Appointment>;
  remove: (userId: string) => Promise<Appointment>;
}

export function useAppointments(): Appointments {
  const send = useSend('people', 'admin');
  return {
    appoint: (userId, scopeUnitId) =>
      send('put', `/users/${userId}/role`, { role: 'coordinator', scopeUnitId }),
    remove: (userId) => send('put', `/users/${userId}/role`, { role: 'volunteer' }),
  };
}
