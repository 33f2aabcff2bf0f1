import { useState } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';

import { type Confirmation, ConfirmDialog } from './confirm-dialog';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress'> {
  confirmation: Confirmation;
}

export function ConfirmButton({ confirmation, ...button }: ConfirmButtonProps) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="destructive" onPress={() => setAsking(true)} {...button} />
      {asking ? <ConfirmDialog {...confirmation} onClose={() => setAsking(false)} /> : null}
    </>
  );
}
