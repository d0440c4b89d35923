import {EmptyState, Screen} from '../../../components/common';
import {Banner, Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {errorText} from '../../../i18n/errorText';
import {useAppNavigation} from '../../../navigation/routes';
import {FindingsCard} from './FindingsCard';
import {ListIntro} from './ListIntro';
import {Preview} from './Preview';
import type {OfferedList} from '../lists';
import {useImport} from '../useImport';

export default function ListImport({kind}: {kind: OfferedList}) {
  const t = useStrings('spreadsheets');
  const tc = useStrings('common');
  const navigation = useAppNavigation();
  const {report, fileName, options, checking, saving, failure, pick, choose, save} = useImport(kind);
  const changes = report && report.problems.count === 0 ? report.added.count + report.updated.count : 0;
  const header = {title: t(`${kind}.title`), subtitle: fileName ?? t('title')};

  if (report?.saved) {
    const counts = {added: report.added.count, updated: report.updated.count};
    return (
      <Screen scroll {...header} footer={<Button large label={tc('done')} onPress={navigation.goBack} />}>
        <EmptyState icon="check-circle" title={t('imported')} hint={t('importedCounts', counts)} />
        <FindingsCard kind="notes" findings={report.notes} />
        <FindingsCard kind="warnings" findings={report.warnings} />
      </Screen>
    );
  }

  const footer =
    changes > 0 ? (
      <>
        {failure && <Banner kind="danger" text={errorText(failure)} />}
        <Button large label={t('importRows', {count: changes})} busy={saving || checking} onPress={save} />
      </>
    ) : (
      <Button large icon="upload-file" label={t(report ? 'chooseAgain' : 'choose')} busy={checking} onPress={pick} />
    );
  return (
    <Screen scroll {...header} footer={footer}>
      {report ? <Preview report={report} options={options} onChoose={choose} /> : <ListIntro kind={kind} />}
      {changes > 0 && (
        <Button variant="plain" label={t('chooseAnother')} disabled={saving || checking} onPress={pick} />
      )}
    </Screen>
  );
}
