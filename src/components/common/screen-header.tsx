import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';

import { Heading } from '@/components/ui/heading';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { t } from '@/lib/i18n';
import { HELP_LINES } from '@/models/help-line';

import { LeadHeading } from './lead-heading';

interface ScreenHeaderProps {
  title: string;
  focusesTitle: boolean;
  offersCall: boolean;
  onBack: () => void;
}

export function ScreenHeader({ title, focusesTitle, offersCall, onBack }: ScreenHeaderProps) {
  const { dial } = useApp();
  const Title = focusesTitle ? LeadHeading : Heading;
  return (
    <View className="min-h-16 flex-row items-center py-2 pl-1 pr-4">
      <IconButton icon={ChevronLeft} label={t('frame.back')} onPress={onBack} />
      <Title level={1} size="bar" weight="strong" className="flex-1 pr-2">
        {title}
      </Title>
      {offersCall ? (
        <Pressable
          aria-label={t('frame.call')}
          onPress={() => dial(HELP_LINES.ambulance)}
          className="h-12 flex-row items-center gap-1.5 rounded-full bg-emergency px-4"
        >
          <Icon as={Phone} tone="white" size={18} />
          <Text size="bar" weight="heavy" tone="white">
            {HELP_LINES.ambulance}
          </Text>
        </Pressable>
      ) : null}
    </View>
  );
}
