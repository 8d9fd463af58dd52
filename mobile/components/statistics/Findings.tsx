import type { CaseFilters } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { useCoverageText } from '@/lib/statistics/use-finding-text';
import type { Verdict } from '@/lib/statistics/verdict';
import { FindingCard } from './FindingCard';
import { ShowMoreList } from './ShowMoreList';

interface Props {
  verdict: Verdict;
  level: 'organisation' | 'depot';
  onOpen: (filters: CaseFilters) => void;
}

export function Findings({ verdict, level, onOpen }: Props): ReactElement {
  const coverage = useCoverageText()(verdict, level);
  return (
    <>
      <ShowMoreList items={verdict.findings} first={2}>
        {(finding) => (
          <FindingCard
            key={`${finding.matter} ${finding.depot?.id} ${finding.severity}`}
            finding={finding}
            onOpen={onOpen}
          />
        )}
      </ShowMoreList>
      <Notice tone="neutral" message={coverage} />
    </>
  );
}
