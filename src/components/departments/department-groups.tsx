import Hospital from 'lucide-react-native/icons/hospital';
import { Fragment } from 'react';

import { HelpLines } from '@/components/common/help-lines';
import { MessageView } from '@/components/common/message-view';
import { SectionHeading } from '@/components/common/section-heading';
import { useVisit } from '@/hooks/use-visit';
import { t } from '@/lib/i18n';
import { type Outlook } from '@/lib/outlook';
import { rankDepartments } from '@/lib/ranking';
import { guidanceFor } from '@/triage/guidance';

import { DepartmentCard } from './department-card';

interface DepartmentGroupsProps {
  outlooks: Outlook[];
}

export function DepartmentGroups({ outlooks }: DepartmentGroupsProps) {
  const { assessment, patientType } = useVisit();
  const groups = rankDepartments(
    outlooks,
    patientType,
    assessment ? guidanceFor(assessment).specialty : null
  );
  if (groups.length === 0) {
    return (
      <>
        <MessageView
          icon={Hospital}
          title={t('departments.emptyTitle')}
          message={t('departments.emptyMessage')}
        />
        <HelpLines title={t('numbers.advice')} lines={['onCall']} />
      </>
    );
  }
  return groups.map((group, position) => (
    <Fragment key={group.name}>
      {position === 0 && group.name === 'general' ? null : (
        <SectionHeading>{t(`departments.group.${group.name}`)}</SectionHeading>
      )}
      {group.outlooks.map((outlook) => (
        <DepartmentCard key={outlook.department.id} {...outlook} />
      ))}
    </Fragment>
  ));
}
