import { router } from 'expo-router';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';

import { LeadHeading } from '@/components/common/lead-heading';
import { Logo } from '@/components/common/logo';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { t } from '@/lib/i18n';
import { HELP_LINES } from '@/models/help-line';

/** Stays in view while the rest of Home scrolls. */
export function HomeHeader() {
  const { dial } = useApp();
  return (
    <View className="pb-1.5">
      <View className="min-h-16 flex-row items-center gap-2.5 pl-4 pr-1">
        <Logo size={36} />
        <LeadHeading level={1} size="lead" weight="strong" className="flex-1">
          {t('app.name')}
        </LeadHeading>
        <IconButton
          icon={Settings}
          label={t('home.settings')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      <Pressable
        onPress={() => dial(HELP_LINES.ambulance)}
        className="mx-4 min-h-[100px] flex-row items-center gap-4 rounded-xl bg-emergency px-4 py-2"
      >
        <Icon as={PhoneCall} tone="white" size={38} />
        <View className="flex-1">
          <Text size="display" weight="heavy" tone="white">
            {t('frame.call')}
          </Text>
          <Text size="bar" tone="white">
            {t('home.callDetail')}
          </Text>
        </View>
      </Pressable>
    </View>
  );
}
