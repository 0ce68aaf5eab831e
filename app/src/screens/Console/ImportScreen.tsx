import { useTranslation } from 'react-i18next';
import type { ImportReport } from '@congress/core/contract/imports';
import { ImportIcon } from '../../assets/icons';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { EmptyState } from '../../components/EmptyState';
import { Failure } from '../../components/Failure';
import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { Refused } from '../../network/errors';
import { Footer } from './parts/Footer';
import {
  ColumnChooser,
  DateOrderChooser,
  StartDateChooser,
  TypeChooser,
  type Choosing,
} from './parts/ImportChoosers';
import { ImportSummary } from './parts/ImportSummary';
import { useImport, type Outcome } from './parts/useImport';

/** The choices that the file asks for, and those made for it already, which can be corrected. */
function Choices({ outcome, ...choosing }: Choosing & { outcome: Outcome }) {
  const { t } = useTranslation();
  const { dateOrder, startDate, preferFile = false } = choosing.choices;
  const report = outcome.status === 'done' ? outcome.report : undefined;
  const refusal = outcome.status === 'refused' ? outcome : undefined;
  const columns = (report ?? refusal)?.columns ?? [];
  return (
    <>
      {report && (report.collisions.length > 0 || preferFile) && (
        <SwitchRow
          label={t('import.preferFile')}
          value={preferFile}
          disabled={choosing.isBusy}
          onChange={value => choosing.preview({ preferFile: value })}
        />
      )}
      {(dateOrder || refusal?.code === 'import_date_order') && (
        <DateOrderChooser {...choosing} />
      )}
      {(startDate || refusal?.code === 'import_start_date') && (
        <StartDateChooser {...choosing} />
      )}
      {report && report.types.length > 0 && (
        <TypeChooser {...choosing} types={report.types} />
      )}
      {columns.length > 0 && <ColumnChooser {...choosing} columns={columns} />}
    </>
  );
}

export default function ImportScreen() {
  const { t } = useTranslation();
  const { fileName, stage, outcome, error, pick, apply, ...choosing } =
    useImport();
  const report = outcome?.status === 'done' ? outcome.report : undefined;
  const preview = report?.applied ? undefined : report;
  const failure =
    outcome?.status === 'refused'
      ? new Refused(outcome.code, 422, outcome.message, outcome.details)
      : error;

  async function confirmAndApply({
    needsConfirmation,
    removed,
    talksRemoved,
  }: ImportReport) {
    const question = {
      title: t('import.apply'),
      message: t('errors.import_needs_force', {
        sessions: removed,
        talks: talksRemoved,
      }),
      confirmLabel: t('import.apply'),
      destructive: true,
    };
    if (!needsConfirmation || (await confirm(question))) {
      apply(needsConfirmation);
    }
  }

  const footer = stage ? (
    <Button
      busy
      label={t(
        stage === 'sending' ? 'import.sending' : `import.stages.${stage}`,
      )}
    />
  ) : (
    preview && (
      <Button
        testID="apply-import"
        label={t('import.apply')}
        onPress={() => confirmAndApply(preview)}
      />
    )
  );
  return (
    <Screen
      scroll
      title={t('console.import')}
      footer={footer && <Footer>{footer}</Footer>}
    >
      {fileName ? (
        <Heading>{fileName}</Heading>
      ) : (
        <EmptyState
          icon={ImportIcon}
          title={t('import.start')}
          message={t('import.hint')}
        />
      )}
      <Button
        testID="choose-file"
        kind={fileName ? 'secondary' : 'primary'}
        label={t(fileName ? 'import.chooseAnother' : 'import.choose')}
        disabled={choosing.isBusy}
        onPress={pick}
      />
      <Failure error={failure} />
      {report && (
        <>
          <Banner
            inset
            testID={preview ? undefined : 'import-done'}
            message={t(preview ? 'import.preview' : 'import.done')}
          />
          <ImportSummary report={report} />
        </>
      )}
      {outcome && !report?.applied && (
        <Choices {...choosing} outcome={outcome} />
      )}
      {fileName && failure && (
        <Button
          kind="plain"
          label={t('common.retry')}
          onPress={() => choosing.preview()}
        />
      )}
    </Screen>
  );
}
