import { type PropsWithChildren } from 'react';
import { Modal, View } from 'react-native';

import { Heading } from './heading';
import { ScrollArea } from './scroll-area';
import { Text } from './text';

const CONTENT_STYLE = { gap: 12, padding: 16 };

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  onClose: () => void;
}

/** Open while mounted. Android's back button and the Escape key close it. */
export function Dialog({ title, message, onClose, children }: DialogProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        className="flex-1 items-center justify-center bg-scrim px-4 py-14"
        onAccessibilityEscape={onClose}
      >
        <View className="max-h-full w-full max-w-[420px] overflow-hidden rounded-xl border border-outline bg-card">
          <ScrollArea contentContainerStyle={CONTENT_STYLE}>
            <Heading size="lead">{title}</Heading>
            {message ? <Text>{message}</Text> : null}
            {children}
          </ScrollArea>
        </View>
      </View>
    </Modal>
  );
}
