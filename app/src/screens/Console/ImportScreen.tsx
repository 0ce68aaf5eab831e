import { useTranslation } from 'react-i18next';
import type {
  ImportReport,
  ImportState,
} from '@congress/core/contract/imports';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { Failure } from './parts/Failure';
import {
  ColumnChooser,
  DateOrderChooser,
  StartDateChooser,
  TypeChooser,
  type Choosing,
} from './parts/ImportChoosers';
import { ImportSummary } from './parts/ImportSummary';
import { useImport } from './parts/useImport';

function Refusal({
  refusal,
  ...choosing
}: Choosing & { refusal: Extract<ImportState, { status: 'refused' }> }) {
  const { t } = useTranslation();
  const { code, details, columns } = refusal;
  return (
    <>
      <Banner
        tone="danger"
        message={t(`errors.${code}`, {
          replace: details,
          defaultValue: t('errors.unknown'),
        })}
      />
      {columns && <ColumnChooser {...choosing} columns={columns} />}
      {code === 'import_date_order' && <DateOrderChooser {...choosing} />}
      {code === 'import_start_date' && <StartDateChooser {...choosing} />}
      <Button
        kind="plain"
        label={t('common.retry')}
        onPress={() => choosing.preview()}
      />
    </>
  );
}

function Preview({
  report,
  apply,
  ...choosing
}: Choosing & { report: ImportReport; apply(force: boolean): void }) {
  const { t } = useTranslation();
  const {
    needsConfirmation,
    removed,
    talksRemoved,
    collisions,
    types,
    columns,
  } = report;
  const { preferFile = false } = choosing.choices;
  async function confirmAndApply() {
    const message = t('errors.import_needs_force', {
      sessions: removed,
      talks: talksRemoved,
    });
    if (
      !needsConfirmation ||
      (await confirm({
        title: t('import.apply'),
        message,
        confirmLabel: t('import.apply'),
        destructive: true,
      }))
    ) {
      apply(needsConfirmation);
    }
  }
  return (
    <>
      <Banner message={t('import.preview')} />
      <ImportSummary report={report} />
      {(collisions.length > 0 || preferFile) && (
        <SwitchRow
          label={t('import.preferFile')}
          value={preferFile}
          onChange={value => choosing.preview({ preferFile: value })}
        />
      )}
      <Button
        testID="apply-import"
        label={t('import.apply')}
        onPress={confirmAndApply}
      />
      {types.length > 0 && <TypeChooser {...choosing} types={types} />}
      {columns.length > 0 && <ColumnChooser {...choosing} columns={columns} />}
    </>
  );
}

export default function ImportScreen() {
  const { t } = useTranslation();
  const { fileName, state, isBusy, error, pick, apply, ...choosing } =
    useImport();
  const settled = isBusy ? null : state;
  return (
    <Screen scroll title={t('console.import')}>
      <AppText color="secondary">{fileName ?? t('import.hint')}</AppText>
      <Button
        testID="choose-file"
        kind={fileName ? 'secondary' : 'primary'}
        label={t('import.choose')}
        busy={isBusy}
        onPress={pick}
      />
      <Failure error={error} />
      {isBusy && state?.status === 'running' && (
        <Banner message={t(`import.stages.${state.stage}`)} />
      )}
      {settled?.status === 'refused' && (
        <Refusal {...choosing} refusal={settled} />
      )}
      {settled?.status === 'done' &&
        (settled.report.applied ? (
          <>
            <Banner testID="import-done" message={t('import.done')} />
            <ImportSummary report={settled.report} />
          </>
        ) : (
          <Preview {...choosing} report={settled.report} apply={apply} />
        ))}
    </Screen>
  );
}
