import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { Fact } from './fact';

interface FieldErrorProps {
  id: string;
  message: string;
}

export function FieldError({ id, message }: FieldErrorProps) {
  return (
    <View id={id} role="alert">
      <Fact icon={CircleAlert} tone="caution" weight="strong">
        {message}
      </Fact>
    </View>
  );
}
