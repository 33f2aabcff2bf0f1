import { useStored } from './use-stored';

export function useAssessment(id: string | undefined) {
  return useStored('assessments', ({ saved, unsaved }) =>
    unsaved && unsaved.id === id ? unsaved : saved.find((assessment) => assessment.id === id)
  );
}
