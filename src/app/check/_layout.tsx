import { useState } from 'react';
import { createStore } from 'zustand';

import { ScreenStack } from '@/components/common/screen-stack';
import { CheckContext, type DraftCheck } from '@/hooks/use-check';

export default function CheckLayout() {
  const [store] = useState(() => createStore<DraftCheck>(() => ({ answers: [] })));
  return (
    <CheckContext value={store}>
      <ScreenStack />
    </CheckContext>
  );
}
