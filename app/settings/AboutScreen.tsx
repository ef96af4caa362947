import Constants from 'expo-constants';
import { PageFrame } from '@/components/ui/PageFrame';
import { Labelled, Panel, SectionTitle } from '@/components/ui/panels';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Txt } from '@/components/ui/Txt';
import { PRODUCT_NAME } from '@/constants/vocabulary';
import { UseTerms } from './UseTerms';

const CREDITS = {
  OWASP:
    'Ids and names from the Top 10 for LLM Applications 2026 and the Top 10 for Agentic Applications 2026, by the OWASP GenAI Security Project (CC BY-SA 4.0).',
  'MITRE ATLAS':
    'Technique ids and case studies from ATLAS 2026.11, by The MITRE Corporation (Apache 2.0).',
  'Incident response':
    'The runbooks draw on the CoSAI AI Incident Response Framework, AWS incident response playbooks and PagerDuty’s incident response documentation.',
  CVSS: 'The severity bands follow FIRST’s CVSS. The rating itself is not a CVSS score.',
  'Font and icons':
    'Poppins (SIL Open Font License 1.1), and Google’s Material Icons (Apache 2.0).',
};

export function AboutScreen() {
  return (
    <PageFrame title="About">
      <ScrollBody>
        <Txt kind="heading">{PRODUCT_NAME}</Txt>
        <Txt kind="caption">{`Version ${Constants.expoConfig?.version}`}</Txt>
        <UseTerms />
        <SectionTitle>Credits</SectionTitle>
        <Panel gap="md">
          {Object.entries(CREDITS).map(([label, text]) => (
            <Labelled key={label} label={label}>
              {text}
            </Labelled>
          ))}
        </Panel>
        <Txt kind="caption">
          None of them endorses this app. Its text was written by language models, and its weights
          and ratings are an editorial, model-labelled choice.
        </Txt>
      </ScrollBody>
    </PageFrame>
  );
}
