import type { CaseRow } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import type { Tone } from '@/lib/theme';
import { caseTitle, type NamedVehicle } from '@/lib/vehicles/name';

export interface CaseLine extends Pick<CaseRow, 'id' | 'number'>, NamedVehicle {
  detail?: string;
  note?: { text: string; tone: Tone };
}

/** Many cases in little room, each with what there is to say of it. */
export function CaseLines({ title, lines }: { title: string; lines: CaseLine[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      <View role="list" aria-label={title}>
        <Card>
          {lines.map(({ id, detail, note, ...named }) => (
            <View key={id} role="listitem">
              <AppText bold>{caseTitle(named)}</AppText>
              {detail !== undefined && (
                <AppText variant="bodySmall" muted numberOfLines={1}>
                  {detail}
                </AppText>
              )}
              {note && <AppText tone={note.tone}>{note.text}</AppText>}
            </View>
          ))}
        </Card>
      </View>
    </Section>
  );
}
