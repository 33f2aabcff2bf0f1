import { Redirect } from 'expo-router';
import { type PropsWithChildren } from 'react';

import { useVisit } from '@/hooks/use-visit';

/** Level 1 calls an ambulance: whatever link leads from it to a department comes back to that. */
export function BelowLevelOne({ children }: PropsWithChildren) {
  const { assessment } = useVisit();
  return assessment?.level === 1 ? (
    <Redirect href={{ pathname: '/result/[id]', params: { id: assessment.id } }} />
  ) : (
    children
  );
}
