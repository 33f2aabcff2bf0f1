import { type PatientType } from '@balise/contract/age';
import { type DepartmentKind } from '@balise/contract/department';

import { type Outlook } from './outlook';

export interface DepartmentGroup {
  name: 'advised' | 'general' | 'specialised';
  outlooks: Outlook[];
}

function kindsByGroup(
  patientType: PatientType,
  specialty: DepartmentKind | null
): [DepartmentGroup['name'], DepartmentKind[]][] {
  const specialties: DepartmentKind[] = ['maternity', 'ophthalmology'];
  if (patientType === 'child') {
    return [
      ['general', ['paediatric']],
      ['specialised', specialty === 'maternity' ? specialties : ['ophthalmology']],
    ];
  }
  return [
    ['advised', specialties.filter((kind) => kind === specialty)],
    ['general', ['adult']],
    ['specialised', specialties.filter((kind) => kind !== specialty)],
  ];
}

function tier({ closure, knownWait }: Outlook): number {
  if (closure) return 2;
  return knownWait === null ? 1 : 0;
}

function minutesUntilSeen({ closure, knownWait, travel }: Outlook): number {
  return (travel?.minutes ?? 0) + (closure ? 0 : (knownWait ?? 0));
}

/** In each group: known waits by wait plus travel, then unknown waits, then closed doors. */
export function rankDepartments(
  outlooks: Outlook[],
  patientType: PatientType,
  specialty: DepartmentKind | null
): DepartmentGroup[] {
  const ranked = [...outlooks].sort(
    (a, b) => tier(a) - tier(b) || minutesUntilSeen(a) - minutesUntilSeen(b)
  );
  return kindsByGroup(patientType, specialty)
    .map(([name, kinds]) => ({
      name,
      outlooks: ranked.filter(({ department }) => kinds.includes(department.kind)),
    }))
    .filter((group) => group.outlooks.length > 0);
}
