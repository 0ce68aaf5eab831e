import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportReport } from '@congress/core/contract/imports';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Heading } from '../../../components/Heading';
import { Pill } from '../../../components/Pill';
import { useFormat } from '../../../shared/utils/useFormat';
import { spacing } from '../../../styles/spacing';
import { joined } from './rows';
import { useConsole } from './useConsole';

const KINDS = ['added', 'moved', 'edited', 'removed'] as const;
const FIRST_LINES = 5;
const MORE_LINES = 100;

function Line({ text }: { text: string }) {
  const [first, ...others] = text.split('\n');
  return (
    <View>
      <AppText size={14}>{first}</AppText>
      {others.length > 0 && (
        <AppText size={14} color="secondary">
          {others.join('\n')}
        </AppText>
      )}
    </View>
  );
}

function Counts({ report }: { report: ImportReport }) {
  const { t } = useTranslation();
  const { added, moved, edited, removed } = report;
  const groups = [
    [t('import.sessions'), { added, moved, edited, removed }],
    [
      t('console.talks'),
      {
        added: report.talksAdded,
        moved: 0,
        edited: report.talksEdited,
        removed: report.talksRemoved,
      },
    ],
  ] as const;
  const changed = groups.filter(([, counts]) =>
    KINDS.some(kind => counts[kind] > 0),
  );
  return (
    <Card testID="import-counts">
      {changed.length === 0 && <AppText>{t('import.unchanged')}</AppText>}
      {changed.map(([title, counts]) => (
        <View key={title} style={styles.counts}>
          <AppText weight="medium" style={styles.title}>
            {title}
          </AppText>
          {KINDS.filter(kind => counts[kind] > 0).map(kind => (
            <Pill
              key={kind}
              tone={kind === 'removed' ? 'danger' : 'tint'}
              label={t('import.count', {
                kind: t(`import.${kind}`),
                total: counts[kind],
              })}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}

function Lines({
  title,
  total,
  lines,
}: {
  title: string;
  total?: number;
  lines: string[];
}) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_LINES);
  return lines.length === 0 ? null : (
    <Card>
      <Heading>{`${title} (${total ?? lines.length})`}</Heading>
      {lines.slice(0, shown).map((line, index) => (
        <Line key={index} text={line} />
      ))}
      {lines.length > shown && (
        <Button
          kind="plain"
          label={t('import.more')}
          onPress={() => setShown(shown + MORE_LINES)}
        />
      )}
    </Card>
  );
}

export function ImportSummary({ report }: { report: ImportReport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { zone } = useConsole().programme;
  const { added, moved, removed } = report.changes;
  const slot = ({ startsAt, endsAt, room }: (typeof moved)[number]['from']) =>
    joined(
      `${format.dayAndTime(Date.parse(startsAt), zone)}–${format.time(Date.parse(endsAt), zone)}`,
      room,
    );
  const listed = (session: (typeof added)[number]) =>
    `${session.title}\n${slot(session)}`;
  const problems = (skipped: boolean) =>
    report.problems
      .filter(problem => problem.skipped === skipped)
      .map(({ sheet, row, title, code, value }) =>
        joined(
          sheet,
          row !== undefined && t('import.row', { row }),
          title,
          t(`import.problems.${code}`, { value }),
        ),
      );
  return (
    <>
      <Counts report={report} />
      <Lines title={t('import.skipped')} lines={problems(true)} />
      <Lines
        title={t('import.removed')}
        total={report.removed}
        lines={removed.map(listed)}
      />
      <Lines
        title={t('import.moved')}
        total={report.moved}
        lines={moved.map(
          session =>
            `${session.title}\n${slot(session.from)} → ${slot(session)}`,
        )}
      />
      <Lines
        title={t('import.added')}
        total={report.added}
        lines={added.map(listed)}
      />
      <Lines
        title={t('import.collisions')}
        lines={report.collisions.map(each =>
          joined(
            each.title,
            t(`import.collisionFields.${each.field}`),
            t('import.collision', { replace: each }),
          ),
        )}
      />
      <Lines title={t('import.notes')} lines={problems(false)} />
      <Lines title={t('import.unknownColumns')} lines={report.unknownColumns} />
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  title: { width: '100%' },
});
