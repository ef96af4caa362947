import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ToolsRoutes } from '../routes';
import { stackDefaults } from '../stackDefaults';
import { AssessScreen } from './AssessScreen';
import { ChecklistScreen } from './ChecklistScreen';
import { HistoryScreen } from './HistoryScreen';
import { IncidentsScreen } from './IncidentsScreen';
import { PayloadsScreen } from './PayloadsScreen';
import { ReportScreen } from './ReportScreen';
import { ResultScreen } from './ResultScreen';
import { RunScreen } from './RunScreen';
import { RunbookScreen } from './RunbookScreen';
import { RunbooksScreen } from './RunbooksScreen';
import { SeverityScreen } from './SeverityScreen';
import { SnapshotScreen } from './SnapshotScreen';
import { SummaryScreen } from './SummaryScreen';
import { TimelineScreen } from './TimelineScreen';
import { ToolListScreen } from './ToolListScreen';

const { Navigator, Screen } = createNativeStackNavigator<ToolsRoutes>();

export function ToolsStack() {
  return (
    <Navigator {...stackDefaults}>
      <Screen name="ToolList" getComponent={() => ToolListScreen} />
      <Screen name="Assess" getComponent={() => AssessScreen} />
      <Screen name="History" getComponent={() => HistoryScreen} />
      <Screen name="Result" getComponent={() => ResultScreen} />
      <Screen name="Report" getComponent={() => ReportScreen} />
      <Screen name="Snapshot" getComponent={() => SnapshotScreen} />
      <Screen name="Runbooks" getComponent={() => RunbooksScreen} />
      <Screen name="Runbook" getComponent={() => RunbookScreen} />
      <Screen name="Run" getId={({ params }) => params.runId} getComponent={() => RunScreen} />
      <Screen name="Timeline" getComponent={() => TimelineScreen} />
      <Screen
        name="Summary"
        getId={({ params }) => params.runId}
        getComponent={() => SummaryScreen}
      />
      <Screen name="Severity" getComponent={() => SeverityScreen} />
      <Screen name="Incidents" getComponent={() => IncidentsScreen} />
      <Screen name="Payloads" getComponent={() => PayloadsScreen} />
      <Screen name="Checklist" getComponent={() => ChecklistScreen} />
    </Navigator>
  );
}
