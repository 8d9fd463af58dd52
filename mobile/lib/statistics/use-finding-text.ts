import type { Finding, LeftOut } from '@vehicle-cases/domain';
import { useTranslation } from '../i18n';
import { useMarks } from '../theme/marks';
import { useFigureText } from './use-figure-text';
import type { Verdict } from './verdict';

const MOST_LEFT_OUT_NAMED = 5;

interface FindingText {
  title: string;
  /** Each has one number, which is that count of the finding. */
  counts: { name: keyof Finding['counts']; text: string }[];
  explanations: string[];
}

export function useFindingText(): (finding: Finding) => FindingText {
  const { t } = useTranslation();
  const marks = useMarks();
  const { percent } = useFigureText();
  return ({ matter, depot, severity, counts, comparison, stage }) => {
    const scope = severity === 'all' ? t('statistics.finding.everySeverity') : marks.severity(severity).label;
    const lines: FindingText['counts'] = [
      { name: 'cases', text: `${scope} · ${t('statistics.cases', { count: counts.cases })}` },
      { name: 'wrong', text: t(`statistics.finding.wrong.${matter}`, { wrong: counts.wrong }) },
      { name: 'open', text: t('statistics.finding.open', { count: counts.open }) },
    ];
    const uncompared = depot ? 'alone' : 'fleet';
    const reason = comparison
      ? t(`statistics.finding.${comparison.othersStandOut ? 'besideOrdinary' : 'besideOthers'}`, {
          what: t(`statistics.finding.what.${matter}`),
          expected: Math.round(comparison.expected),
        })
      : t(`statistics.finding.${uncompared}.${matter === 'unrated' ? matter : 'late'}`);
    return {
      title: t(`statistics.finding.title.${matter}`, {
        depot: depot?.name ?? t('statistics.finding.theFleet'),
      }),
      counts: lines.filter(({ name }) => counts[name] > 0),
      explanations: stage
        ? [reason, t(`statistics.finding.stage.${stage.stage}`, { share: percent(stage.percent) })]
        : [reason],
    };
  };
}

/** What was not found, and what was not compared. Empty when the findings say it all. */
export function useCoverageText(): (verdict: Verdict, level: 'organisation' | 'depot') => string {
  const { t } = useTranslation();
  const marks = useMarks();
  const name = ({ depot, severities }: LeftOut): string => {
    const labels = severities.map((severity) => marks.severity(severity).label);
    return labels.length === 0 ? depot.name : `${depot.name} (${labels.join(', ')})`;
  };
  return ({ findings, compared, leftOut, hasUnrated }, level) => {
    if (!compared) return t('statistics.tooFew');
    const names = leftOut.slice(0, MOST_LEFT_OUT_NAMED).map(name);
    const more = leftOut.length - names.length;
    if (more > 0) names.push(t('statistics.andMore', { count: more }));
    const isClear = findings.length === 0;
    return [
      isClear && t(`statistics.even.${level}`),
      names.length > 0 && t('statistics.leftOut', { depots: names.join(', ') }),
      isClear && hasUnrated && t('statistics.unratedLeftOut'),
    ]
      .filter(Boolean)
      .join(' ');
  };
}
