import { DOMAINS } from '@townbell/backend/domains/index';
import { importRegister } from '@townbell/backend/domains/units/import';
import { world } from './world.ts';

export const REGISTER_HEADER = 'full_code,state_name,lga_name,ward_name,pu_name';

export const importUnits = (csv) => importRegister(world().services.db, Buffer.from(csv), DOMAINS);
