import { type AgeBand, patientTypeOf } from '@balise/contract/age';

import { LeadHeading } from '@/components/common/lead-heading';
import { Screen } from '@/components/common/screen';
import { Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { complaintsFor, searchComplaints } from '@/triage/catalogue';

import { StepButtons } from './step-buttons';
import { StepProgress } from './step-progress';

interface ComplaintStepProps {
  ageBand: AgeBand;
  complaintCode: string | undefined;
  onChange: (complaintCode: string) => void;
  onNext: () => void;
}

export function ComplaintStep({ ageBand, complaintCode, onChange, onNext }: ComplaintStepProps) {
  return (
    <Screen
      title={t('who.title')}
      hasLeadHeading
      actions={<StepButtons canGoOn={Boolean(complaintCode)} onBack={goBack} onNext={onNext} />}
    >
      <StepProgress number={1} share={0} />
      <LeadHeading>{t(`complaint.${patientTypeOf(ageBand)}`)}</LeadHeading>
      <Select
        label={t('complaint.label')}
        placeholder={t('complaint.placeholder')}
        options={complaintsFor(ageBand)}
        value={complaintCode ?? null}
        onChange={onChange}
        search={{
          placeholder: t('complaint.search'),
          find: (typed) => searchComplaints(ageBand, typed),
        }}
      />
      <Text size="caption" tone="muted">
        {t('complaint.hint')}
      </Text>
    </Screen>
  );
}
