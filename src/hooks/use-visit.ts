import { type PatientType } from '@balise/contract/age';
import { useLocalSearchParams } from 'expo-router';

import { useAssessment } from './use-assessment';

/** Who is going, and after which assessment. `params` hands both on to the next screen. */
export function useVisit() {
  const search = useLocalSearchParams<{ assessment?: string; patient?: string }>();
  const assessment = useAssessment(search.assessment);
  const patientType: PatientType =
    assessment?.patientType ?? (search.patient === 'child' ? 'child' : 'adult');
  const params = { patient: patientType, ...(assessment ? { assessment: assessment.id } : {}) };
  return { assessment, patientType, params };
}
