import { AdviceResult } from '@/components/result/advice-result';
import { AmbulanceResult } from '@/components/result/ambulance-result';
import { WithAssessment } from '@/components/result/with-assessment';

export default function ResultRoute() {
  return (
    <WithAssessment>
      {(assessment) =>
        assessment.level === 1 ? (
          <AmbulanceResult assessment={assessment} />
        ) : (
          <AdviceResult assessment={assessment} />
        )
      }
    </WithAssessment>
  );
}
