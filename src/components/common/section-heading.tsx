import { type PropsWithChildren } from 'react';

import { Heading } from '@/components/ui/heading';

export function SectionHeading({ children }: PropsWithChildren) {
  return (
    <Heading size="body" weight="strong" className="-mb-1 mt-2">
      {children}
    </Heading>
  );
}
