import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { LearnRoutes } from '../routes';
import { stackDefaults } from '../stackDefaults';
import { AchievementsScreen } from './AchievementsScreen';
import { DiagramScreen } from './DiagramScreen';
import { DiagramsScreen } from './DiagramsScreen';
import { ExamScreen } from './ExamScreen';
import { FlashcardsScreen } from './FlashcardsScreen';
import { GlossaryScreen } from './GlossaryScreen';
import { LearnListScreen } from './LearnListScreen';
import { QuizScreen } from './QuizScreen';
import { QuizzesScreen } from './QuizzesScreen';

const { Navigator, Screen } = createNativeStackNavigator<LearnRoutes>();

export function LearnStack() {
  return (
    <Navigator {...stackDefaults}>
      <Screen name="LearnList" getComponent={() => LearnListScreen} />
      <Screen name="Quizzes" getComponent={() => QuizzesScreen} />
      <Screen name="Quiz" getComponent={() => QuizScreen} />
      <Screen name="Exam" getComponent={() => ExamScreen} />
      <Screen name="Flashcards" getComponent={() => FlashcardsScreen} />
      <Screen name="Glossary" getComponent={() => GlossaryScreen} />
      <Screen name="Diagrams" getComponent={() => DiagramsScreen} />
      <Screen name="Diagram" getComponent={() => DiagramScreen} />
      <Screen name="Achievements" getComponent={() => AchievementsScreen} />
    </Navigator>
  );
}
