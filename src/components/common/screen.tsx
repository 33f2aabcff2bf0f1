import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';

import { OfflineBanner } from './offline-banner';
import { ScreenBody, type ScreenBodyProps } from './screen-body';
import { ScreenHeader } from './screen-header';
import { TapShield } from './tap-shield';

interface ScreenProps extends ScreenBodyProps {
  /** Text for the usual header, or a header of the screen's own that offers 144 itself. */
  title: string | ReactNode;
  /** The content has a `LeadHeading`, which takes the focus in place of the title. */
  hasLeadHeading?: boolean;
  /** Where calling 144 is the one action: it replaces the header's, and never scrolls away. */
  ownCall?: ReactNode;
  /** Names one step of several: each starts at the top, shielded from a double tap. */
  step?: string;
  /** A list that scrolls by itself, in place of the children. */
  list?: ReactNode;
  onBack?: () => void;
}

/** The frame of every screen, so that none can forget 144, the disclaimer or the offline banner. */
export function Screen({
  title,
  hasLeadHeading = false,
  ownCall,
  step,
  list,
  onBack,
  ...body
}: ScreenProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack])
  );

  return (
    <View
      className="w-full max-w-phone flex-1 self-center"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      <View role="banner">
        {typeof title === 'string' ? (
          <ScreenHeader
            title={title}
            focusesTitle={!hasLeadHeading}
            offersCall={!ownCall}
            onBack={onBack ?? goBack}
          />
        ) : (
          title
        )}
        <OfflineBanner />
      </View>
      <View key={step} role="main" className="flex-1">
        {list ?? <ScreenBody {...body} />}
        {ownCall ? <View className="gap-2 px-4 pt-2">{ownCall}</View> : null}
        {step ? <TapShield /> : null}
      </View>
      <View role="contentinfo" className="px-2 py-2.5">
        <Text size="footnote" tone="muted" className="text-center">
          {t('frame.disclaimer')}
        </Text>
      </View>
    </View>
  );
}
