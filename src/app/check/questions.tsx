import { Redirect } from 'expo-router';
import { useState } from 'react';

import { ComplaintStep } from '@/components/check/complaint-step';
import { Questionnaire } from '@/components/check/questionnaire';
import { useCheck } from '@/hooks/use-check';

export default function QuestionsRoute() {
  const [{ ageBand, complaintCode, answers }, setCheck] = useCheck((check) => check);
  const [asking, setAsking] = useState(false);

  if (!ageBand) return <Redirect href="/check" />;
  if (asking && complaintCode) {
    return (
      <Questionnaire
        check={{ ageBand, complaintCode, answers }}
        onChange={setCheck}
        onLeave={() => setAsking(false)}
      />
    );
  }
  return (
    <ComplaintStep
      ageBand={ageBand}
      complaintCode={complaintCode}
      onChange={(code) =>
        setCheck({ ageBand, complaintCode: code, answers: code === complaintCode ? answers : [] })
      }
      onNext={() => setAsking(true)}
    />
  );
}
