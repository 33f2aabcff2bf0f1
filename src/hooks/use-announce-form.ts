import { type AssessmentSummary } from '@balise/contract/announcement';
import { type Department } from '@balise/contract/department';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { announceFormSchema } from '@/lib/announce-form';
import { t } from '@/lib/i18n';
import { openFromHome } from '@/lib/navigation';
import { personFormValues } from '@/lib/person-form';
import { type PatientDetails } from '@/models/announcement';

import { useNow } from './use-now';
import { useStored } from './use-stored';
import { useVisit } from './use-visit';

const REFUSALS = {
  offline: 'announce.obstacle.offline',
  blocked: 'announce.blocked.title',
  storage_failed: 'announce.notStored',
} as const;

export interface AnnounceSubject {
  department: Department;
  summary: AssessmentSummary | undefined;
  /** What was typed for a notice that failed, when the patient goes back to edit it. */
  earlier: PatientDetails | null;
}

export function useAnnounceForm({ department, summary, earlier }: AnnounceSubject) {
  const { assessment, patientType } = useVisit();
  const { profile, save } = useStored('profile', (state) => state);
  const travelMode = useStored('settings', (settings) => settings.travelMode);
  const send = useStored('announcement', (state) => state.send);
  const [refusal, setRefusal] = useState<string | null>(null);

  // The profile is the parent's: only its phone also holds for a child.
  const known = earlier ?? (patientType === 'adult' ? { ...profile } : { phone: profile?.phone });
  const form = useForm({
    resolver: zodResolver(announceFormSchema(useNow(), { patientType, ageBand: summary?.ageBand })),
    defaultValues: {
      ...personFormValues(known),
      eta: '',
      note: earlier?.note ?? '',
      remember: false,
      consent: false,
    },
  });

  const submit = form.handleSubmit(async ({ eta, note, remember, consent, ...person }) => {
    const outcome = await send({
      department,
      assessmentId: assessment?.id,
      patientType,
      patient: { ...person, note, summary },
      etaMinutes: eta,
      travelMode,
    });
    if (outcome !== 'started') return setRefusal(t(REFUSALS[outcome]));
    if (remember) void save(person);
    openFromHome('/announcement');
  });

  return { form, submit, refusal, offersProfile: patientType === 'adult' && !profile };
}
