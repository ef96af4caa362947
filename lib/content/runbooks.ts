import type { Runbook } from '@/lib/schemas/content';
import directInjection from '@/content/runbooks/direct-injection.json';
import indirectInjection from '@/content/runbooks/indirect-injection.json';
import dataExfiltration from '@/content/runbooks/data-exfiltration.json';
import modelExtraction from '@/content/runbooks/model-extraction.json';
import outputHandling from '@/content/runbooks/output-handling.json';
import supplyChain from '@/content/runbooks/supply-chain.json';
import poisoning from '@/content/runbooks/poisoning.json';
import agentOverreach from '@/content/runbooks/agent-overreach.json';
import stolenKeys from '@/content/runbooks/stolen-keys.json';
import misinformation from '@/content/runbooks/misinformation.json';

// JSON loses literal types. The content tests hold these files to the schema.
export const runbooks = [
  directInjection,
  indirectInjection,
  dataExfiltration,
  modelExtraction,
  outputHandling,
  supplyChain,
  poisoning,
  agentOverreach,
  stolenKeys,
  misinformation,
] as Runbook[];
