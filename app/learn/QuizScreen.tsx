import { useState } from 'react';
import { AttemptResult } from '@/components/learn/AttemptResult';
import { QuizRun } from '@/components/learn/QuizRun';
import { ActionButton } from '@/components/ui/buttons';
import { PageFrame } from '@/components/ui/PageFrame';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useStoredDraft } from '@/lib/hooks/useStoredDraft';
import type { QuizAttempt } from '@/lib/schemas/study';
import type { LearnProps } from '../routes';

export function QuizScreen({ route, navigation }: LearnProps<'Quiz'>) {
  const { chapterId } = route.params;
  const source = useStoredDraft(`quiz/${chapterId}`);
  const [attempt, setAttempt] = useState<QuizAttempt | null>(null);

  if (attempt) {
    return (
      <PageFrame
        title="Quiz result"
        footer={
          <ActionButton grow label="All quizzes" onPress={() => navigation.popTo('Quizzes')} />
        }
      >
        <ScrollBody>
          <AttemptResult attempt={attempt} />
        </ScrollBody>
      </PageFrame>
    );
  }
  if (!source.data) return <PageFrame title="Quiz" source={source} />;
  return (
    <QuizRun chapterId={chapterId} source={source} initial={source.data} onSaved={setAttempt} />
  );
}
