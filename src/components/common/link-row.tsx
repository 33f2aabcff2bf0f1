import { type LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { TwoLines } from '@/components/ui/two-lines';

interface LinkRowProps {
  icon: LucideIcon;
  label: string;
  detail?: string;
  onPress: () => void;
}

export function LinkRow({ icon, label, detail, onPress }: LinkRowProps) {
  return (
    <Pressable
      onPress={onPress}
      className="min-h-16 flex-row flex-wrap items-center gap-x-3 gap-y-1 rounded-lg py-3"
    >
      <View className="h-10 w-10 items-center justify-center rounded-xl bg-primary-soft">
        <Icon as={icon} tone="primary" />
      </View>
      <TwoLines label={label} detail={detail} />
      <Icon as={ChevronRight} tone="muted" size={22} />
    </Pressable>
  );
}
