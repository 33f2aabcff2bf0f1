import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';

import { Fact } from '@/components/ui/fact';
import { Pressable } from '@/components/ui/pressable';
import { TwoLines } from '@/components/ui/two-lines';
import { useApp } from '@/hooks/use-app';
import { spellOut } from '@/lib/format';
import { t } from '@/lib/i18n';
import { HELP_LINES, type HelpLineId } from '@/models/help-line';

import { RowList } from './row-list';
import { SectionHeading } from './section-heading';

const SHORT_NUMBER_LENGTH = 3;

interface HelpLinesProps {
  title: string;
  lines: readonly HelpLineId[];
}

export function HelpLines({ title, lines }: HelpLinesProps) {
  const { dial } = useApp();
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <RowList>
        {lines.map((line) => {
          const number = HELP_LINES[line];
          const byText = line === 'deafFrance';
          return (
            <Pressable
              key={line}
              accessibilityHint={t(byText ? 'call.textHint' : 'call.hint')}
              onPress={() => dial(number, byText ? 'text' : 'call')}
              className="min-h-16 flex-row flex-wrap items-center gap-x-3 gap-y-1 rounded-lg py-3"
            >
              <TwoLines label={t(`helpLine.${line}.name`)} detail={t(`helpLine.${line}.detail`)} />
              <View className={number.length > SHORT_NUMBER_LENGTH ? 'w-full' : ''}>
                <Fact
                  aria-label={spellOut(number)}
                  icon={byText ? MessageSquare : Phone}
                  size="lead"
                  weight="heavy"
                  tone={line === 'ambulance' ? 'danger' : 'primary'}
                >
                  {number}
                </Fact>
              </View>
            </Pressable>
          );
        })}
      </RowList>
    </>
  );
}
