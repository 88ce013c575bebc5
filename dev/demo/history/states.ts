import { CODE_LENGTH } from '@townbell/contract/units';
import type { Region } from './names.ts';

export interface State {
  /** How many live there, apart from those of the demo LGA. */
  members: number;
  region: Region;
  /** Roughly its capital, near which its events are held. */
  lat: number;
  lng: number;
}

export const STATES = new Map<string, State>([
  ['01', { members: 58, region: 'igbo', lat: 5.53, lng: 7.49 }], // Abia
  ['02', { members: 44, region: 'northEast', lat: 9.21, lng: 12.48 }], // Adamawa
  ['03', { members: 76, region: 'crossRiver', lat: 5.04, lng: 7.91 }], // Akwa Ibom
  ['04', { members: 124, region: 'igbo', lat: 6.21, lng: 7.07 }], // Anambra
  ['05', { members: 52, region: 'hausa', lat: 10.31, lng: 9.84 }], // Bauchi
  ['06', { members: 26, region: 'rivers', lat: 4.92, lng: 6.26 }], // Bayelsa
  ['07', { members: 71, region: 'middleBelt', lat: 7.73, lng: 8.54 }], // Benue
  ['08', { members: 38, region: 'northEast', lat: 11.83, lng: 13.15 }], // Borno
  ['09', { members: 55, region: 'crossRiver', lat: 4.98, lng: 8.34 }], // Cross River
  ['10', { members: 96, region: 'midWest', lat: 6.2, lng: 6.73 }], // Delta
  ['11', { members: 31, region: 'igbo', lat: 6.32, lng: 8.11 }], // Ebonyi
  ['12', { members: 102, region: 'midWest', lat: 6.34, lng: 5.62 }], // Edo
  ['13', { members: 47, region: 'yoruba', lat: 7.62, lng: 5.22 }], // Ekiti
  ['14', { members: 109, region: 'igbo', lat: 6.45, lng: 7.51 }], // Enugu
  ['15', { members: 29, region: 'northEast', lat: 10.29, lng: 11.17 }], // Gombe
  ['16', { members: 67, region: 'igbo', lat: 5.48, lng: 7.03 }], // Imo
  ['17', { members: 33, region: 'hausa', lat: 11.76, lng: 9.34 }], // Jigawa
  ['18', { members: 158, region: 'hausa', lat: 10.52, lng: 7.44 }], // Kaduna
  ['19', { members: 236, region: 'hausa', lat: 12, lng: 8.52 }], // Kano
  ['20', { members: 61, region: 'hausa', lat: 12.99, lng: 7.6 }], // Katsina
  ['21', { members: 24, region: 'hausa', lat: 12.45, lng: 4.2 }], // Kebbi
  ['22', { members: 42, region: 'middleBelt', lat: 7.8, lng: 6.74 }], // Kogi
  ['23', { members: 63, region: 'yoruba', lat: 8.5, lng: 4.55 }], // Kwara
  ['24', { members: 390, region: 'yoruba', lat: 6.6, lng: 3.35 }], // Lagos
  ['25', { members: 40, region: 'middleBelt', lat: 8.49, lng: 8.52 }], // Nasarawa
  ['26', { members: 46, region: 'hausa', lat: 9.61, lng: 6.56 }], // Niger
  ['27', { members: 118, region: 'yoruba', lat: 7.16, lng: 3.35 }], // Ogun
  ['28', { members: 59, region: 'yoruba', lat: 7.25, lng: 5.2 }], // Ondo
  ['29', { members: 73, region: 'yoruba', lat: 7.77, lng: 4.56 }], // Osun
  ['30', { members: 171, region: 'yoruba', lat: 7.38, lng: 3.93 }], // Oyo
  ['31', { members: 88, region: 'middleBelt', lat: 9.9, lng: 8.86 }], // Plateau
  ['32', { members: 164, region: 'rivers', lat: 4.82, lng: 7.03 }], // Rivers
  ['33', { members: 36, region: 'hausa', lat: 13.06, lng: 5.24 }], // Sokoto
  ['34', { members: 27, region: 'middleBelt', lat: 8.89, lng: 11.36 }], // Taraba
  ['35', { members: 21, region: 'northEast', lat: 11.75, lng: 11.96 }], // Yobe
  ['36', { members: 19, region: 'hausa', lat: 12.16, lng: 6.66 }], // Zamfara
  ['37', { members: 142, region: 'middleBelt', lat: 9.06, lng: 7.49 }], // FCT
]);

/** The state that the place with that code is in. */
export function stateOf(code: string): State {
  const state = STATES.get(code.slice(0, CODE_LENGTH.state));
  if (!state) throw new Error(`${code} is in no state.`);
  return state;
}
