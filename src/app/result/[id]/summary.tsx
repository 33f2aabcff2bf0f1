import { DeskSummary } from '@/components/result/desk-summary';
import { WithAssessment } from '@/components/result/with-assessment';

export default function SummaryRoute() {
  return <WithAssessment>{(assessment) => <DeskSummary assessment={assessment} />}</WithAssessment>;
}
