import { useState } from 'react';

import { ScreenStack } from '@/components/common/screen-stack';
import { CheckContext, type DraftCheck } from '@/hooks/use-check';

export default function CheckLayout() {
  const check = useState<DraftCheck>({ answers: [] });
  return (
    <CheckContext value={check}>
      <ScreenStack />
    </CheckContext>
  );
}
