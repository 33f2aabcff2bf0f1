import { type Department } from '@balise/contract/department';

const HUG_ALWAYS_OPEN = { phone: '+41223723311', openHours: '24h/24', acceptsAnnouncements: false };

/** Somewhere to go on a first launch with no network. The server's list replaces it. */
export const BUNDLED_DEPARTMENTS: Department[] = [
  {
    ...HUG_ALWAYS_OPEN,
    id: 'hug-adult',
    name: 'HUG Urgences adultes',
    kind: 'adult',
    lat: 46.1926,
    lng: 6.147,
    address: 'Rue Gabrielle-Perret-Gentil 2, 1205 Genève',
  },
  {
    ...HUG_ALWAYS_OPEN,
    id: 'hug-paediatric',
    name: 'HUG Urgences pédiatriques',
    kind: 'paediatric',
    lat: 46.1905,
    lng: 6.149,
    address: 'Avenue de la Roseraie 45, 1205 Genève',
  },
];
