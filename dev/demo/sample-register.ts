import { CODE_LENGTH } from '@townbell/contract/units';
import { stringify } from 'csv-stringify/sync';
import nigeria from 'nigerian-states-and-lgas';

/** The ward where the test logins live. It is in Ikeja, in the sample and in the real register. */
export const DEMO_WARD = '24/11/01';
export const DEMO_LGA = DEMO_WARD.slice(0, CODE_LENGTH.lga);
export const DEMO_STATE = DEMO_WARD.slice(0, CODE_LENGTH.state);

/** Where the package's spelling is not the register's. */
const STATE_NAMES: Record<string, string> = {
  Kastina: 'Katsina',
  'Federal Capital Territory': 'FCT',
};

/** As long as the longest name in the real register. */
const LONG_NAME =
  'Sample unit 2, open space opposite the area command headquarters and shopping centre (ministry of education and boat yard)';

const numbers = (count: number): number[] => Array.from({ length: count }, (_, index) => index + 1);
const pad = (number: number, width = 2): string => String(number).padStart(width, '0');

/** Every state and LGA by its real name, over wards and units that are plainly samples. */
export function sampleRegister(): Buffer {
  const rows = [['full_code', 'state_name', 'lga_name', 'ward_name', 'pu_name']];
  for (const [stateIndex, { state, lgas }] of nigeria.all().entries()) {
    for (const [lgaIndex, lga] of lgas.entries()) {
      const lgaCode = `${pad(stateIndex + 1)}/${pad(lgaIndex + 1)}`;
      for (const ward of numbers(lgaCode === DEMO_LGA ? 8 : 2)) {
        const wardCode = `${lgaCode}/${pad(ward)}`;
        for (const unit of numbers(lgaCode === DEMO_LGA ? 12 : 3)) {
          const name = wardCode === DEMO_WARD && unit === 2 ? LONG_NAME : `Sample unit ${unit}`;
          rows.push([
            `${wardCode}/${pad(unit, 3)}`,
            STATE_NAMES[state] ?? state,
            lga,
            `Sample ward ${ward}`,
            name,
          ]);
        }
      }
    }
  }
  return Buffer.from(stringify(rows));
}
