import { type Department } from '@balise/contract/department';
import { type Occupancy } from '@balise/contract/occupancy';
import { createStore } from 'zustand/vanilla';

import { type Stored } from '../storage/directory';
import { mirror } from '../storage/mirror';
import { type Vault } from '../storage/vault';

type Waits = Stored['waits'];

interface WaitsState extends Waits {
  keepDepartments(departments: Department[]): void;
  keepOccupancy(occupancy: Occupancy[]): void;
}

const NOTHING_YET: Waits = { departments: null, occupancy: [] };

/** The server's last lists, for when it is out of reach. */
export function createWaitsStore(vault: Vault) {
  return createStore<WaitsState>((set) => {
    const change = mirror(vault, 'waits', NOTHING_YET, set);
    return {
      ...NOTHING_YET,
      keepDepartments: (departments) => change({ departments }),
      keepOccupancy: (occupancy) => change({ occupancy }),
    };
  });
}
