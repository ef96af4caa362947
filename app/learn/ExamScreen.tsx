import { AttemptResult } from '@/components/learn/AttemptResult';
import { ExamRun } from '@/components/learn/ExamRun';
import { ActionButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/messages';
import { PageFrame } from '@/components/ui/PageFrame';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useExamState, useStartExam } from '@/lib/hooks/useStudy';

export function ExamScreen() {
  const source = useExamState();
  const start = useStartExam();
  const { exam, lastResult } = source.data ?? {};
  if (exam) return <ExamRun key={exam.id} exam={exam} />;
  return (
    <PageFrame
      title={lastResult ? 'Exam result' : 'Exam'}
      source={source}
      footer={
        <ActionButton
          grow
          testID="exam-start"
          label={lastResult ? 'Start a new exam' : 'Start the exam'}
          onPress={() => start()}
        />
      }
    >
      <ScrollBody>
        {lastResult ? (
          <AttemptResult attempt={lastResult} />
        ) : (
          <EmptyState
            icon="timer"
            title="30 questions in 30 minutes"
            hint="They are drawn at random from all chapters, and marked at the end. The countdown goes on if you leave the app."
          />
        )}
      </ScrollBody>
    </PageFrame>
  );
}
