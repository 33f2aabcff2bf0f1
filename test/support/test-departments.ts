import { type Department } from '@balise/contract/department';

import { type StandInSettings } from '../../dev/stand-ins/stand-in-backend';

const open = { openHours: '24h/24', acceptsAnnouncements: true };
const hug = {
  ...open,
  lat: 46.1926,
  lng: 6.147,
  address: 'Rue Gabrielle-Perret-Gentil 4, 1205 Genève',
  phone: '+41223723311',
};
const tour = {
  ...open,
  lat: 46.2289,
  lng: 6.0667,
  address: 'Avenue J.-D.-Maillard 3, 1217 Meyrin',
  phone: '+41227196111',
};

export const DEPARTMENTS: Department[] = [
  { ...hug, id: 'hug-adult', name: 'HUG Urgences adultes', kind: 'adult' },
  { ...hug, id: 'hug-paediatric', name: 'HUG Urgences pédiatriques', kind: 'paediatric' },
  { ...hug, id: 'hug-maternity', name: 'HUG Maternité', kind: 'maternity' },
  { ...hug, id: 'hug-ophthalmology', name: 'HUG Ophtalmologie', kind: 'ophthalmology' },
  { ...tour, id: 'tour-adult', name: 'La Tour Urgences adultes', kind: 'adult' },
  { ...tour, id: 'tour-paediatric', name: 'La Tour Urgences pédiatriques', kind: 'paediatric' },
];

export const READINGS: StandInSettings['readings'] = [
  { departmentId: 'hug-adult', waitMinutes: 45, patientsWaiting: 12, level: 'moderate' },
  { departmentId: 'hug-paediatric', waitMinutes: 30, patientsWaiting: 7, level: 'moderate' },
  { departmentId: 'hug-maternity', waitMinutes: 15, patientsWaiting: 2, level: 'low' },
  { departmentId: 'hug-ophthalmology', waitMinutes: 10, patientsWaiting: 1, level: 'low' },
  { departmentId: 'tour-adult', waitMinutes: 130, patientsWaiting: 24, level: 'saturated' },
  { departmentId: 'tour-paediatric', waitMinutes: 75, patientsWaiting: 14, level: 'high' },
];
