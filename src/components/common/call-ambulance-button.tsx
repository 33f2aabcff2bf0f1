import PhoneCall from 'lucide-react-native/icons/phone-call';

import { Button } from '@/components/ui/button';
import { useApp } from '@/hooks/use-app';
import { HELP_LINES } from '@/models/help-line';

interface CallAmbulanceButtonProps {
  label: string;
}

export function CallAmbulanceButton({ label }: CallAmbulanceButtonProps) {
  const { dial } = useApp();
  return (
    <Button
      large
      variant="emergency"
      icon={PhoneCall}
      label={label}
      onPress={() => dial(HELP_LINES.ambulance)}
    />
  );
}
