import { type LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Heading } from '@/components/ui/heading';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export interface MessageViewProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Fills a screen that is empty or has failed. The screen's actions say what to do next. */
export function MessageView({ icon, title, message }: MessageViewProps) {
  return (
    <View className="grow justify-center gap-3 py-4">
      <View className="h-16 w-16 items-center justify-center self-center rounded-full bg-primary-soft">
        <Icon as={icon} tone="primary" size={30} />
      </View>
      <Heading size="lead" className="text-center">
        {title}
      </Heading>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
