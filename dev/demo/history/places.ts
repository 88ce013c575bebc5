import type { Sql } from '@townbell/backend/core/database';

export interface Place {
  id: string;
  code: string;
  children: Place[];
}

/** Finds a place by its code. */
export type PlaceAt = (code: string) => Place;

/** Reads the whole register, be it the sample or the real one. */
export async function loadPlaces(sql: Sql): Promise<PlaceAt> {
  const places = new Map<string, Place>();
  const units = await sql.rows<Omit<Place, 'children'>>('select id, code from units order by code');
  for (const { id, code } of units) {
    const place = { id, code, children: [] };
    places.get(code.replace(/\/?\d+$/, ''))?.children.push(place);
    places.set(code, place);
  }

  return (code) => {
    const place = places.get(code);
    if (!place) throw new Error(`The register has no ${code}.`);
    return place;
  };
}
