import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hospital from 'lucide-react-native/icons/hospital';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { LinkRow } from '@/components/common/link-row';
import { RowList } from '@/components/common/row-list';
import { useStored } from '@/hooks/use-stored';
import { t } from '@/lib/i18n';

const SAVED_BY_COUNT = ['home.savedNone', 'home.savedOne'] as const;

export function HomeLinks() {
  const savedCount = useStored('assessments', ({ saved }) => saved.length);
  return (
    <RowList>
      <LinkRow
        icon={Hospital}
        label={t('home.waits')}
        detail={t('home.waitsDetail')}
        onPress={() => router.navigate('/departments')}
      />
      <LinkRow
        icon={LifeBuoy}
        label={t('numbers.title')}
        detail={t('home.numbersDetail')}
        onPress={() => router.navigate('/numbers')}
      />
      <LinkRow
        icon={ClipboardList}
        label={t('assessments.title')}
        detail={t(SAVED_BY_COUNT[savedCount] ?? 'home.savedMany', { number: savedCount })}
        onPress={() => router.navigate('/assessments')}
      />
    </RowList>
  );
}
