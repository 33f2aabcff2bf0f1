import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Fact } from '@/components/ui/fact';
import { useSpoken } from '@/hooks/use-spoken';

const KINDS = {
  info: { icon: Info, tone: 'primary', ground: 'bg-primary-soft', role: 'status' },
  success: { icon: CircleCheck, tone: 'success', ground: 'bg-success-soft', role: 'status' },
  warning: { icon: TriangleAlert, tone: 'warning', ground: 'bg-warning-soft', role: 'alert' },
} as const;

interface CalloutProps {
  kind?: keyof typeof KINDS;
  children: string;
}

export function Callout({ kind = 'warning', children }: CalloutProps) {
  const { icon, tone, ground, role } = KINDS[kind];
  useSpoken(children);
  return (
    <View role={role} className={`rounded-xl p-3 ${ground}`}>
      <Fact icon={icon} tone={tone}>
        {children}
      </Fact>
    </View>
  );
}
