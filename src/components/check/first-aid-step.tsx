import { FirstAidCards } from '@/components/common/first-aid-cards';
import { LeadHeading } from '@/components/common/lead-heading';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';
import { type FirstAid } from '@/triage/types';

interface FirstAidStepProps {
  title: string;
  firstAid: FirstAid[];
  onBack: () => void;
  onContinue: () => void;
}

export function FirstAidStep({ title, firstAid, onBack, onContinue }: FirstAidStepProps) {
  return (
    <Screen
      title={title}
      hasLeadHeading
      step="first-aid"
      onBack={onBack}
      actions={<Button label={t('firstAid.continue')} onPress={onContinue} />}
    >
      <LeadHeading>{t('firstAid.now')}</LeadHeading>
      <FirstAidCards firstAid={firstAid} />
      <Text tone="muted">{t('firstAid.then')}</Text>
    </Screen>
  );
}
