import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportReport } from '@congress/core/contract/imports';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useFormat } from '../../../shared/utils/useFormat';
import { spacing } from '../../../styles/spacing';
import { Heading } from './Heading';
import { joined } from './rows';
import { useConsole } from './useConsole';

const FIRST_LINES = 5;
const MORE_LINES = 100;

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
    <Card style={styles.lines}>
      <Heading>{`${title} (${total ?? lines.length})`}</Heading>
      {lines.slice(0, shown).map((line, index) => (
        <AppText key={index} size={14}>
          {line}
        </AppText>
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
      <AppText testID="import-counts">
        {t('import.counts', { replace: report })}
      </AppText>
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

const styles = StyleSheet.create({ lines: { gap: spacing.sm } });
