import {DATE_ORDERS, DECIMAL_MARKS, type ImportOptions, type ImportReport} from '@wdm/domain';
import {Banner, Card, Chips, FigureCard, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {ChangesCard} from './ChangesCard';
import {ColumnMatches} from './ColumnMatches';
import {FindingsCard} from './FindingsCard';

const QUESTIONS = [
  {option: 'decimal', problem: 'two_numbers', answers: DECIMAL_MARKS},
  {option: 'dates', problem: 'two_dates', answers: DATE_ORDERS},
] as const;

interface PreviewProps {
  report: ImportReport;
  options: ImportOptions;
  onChoose: (changes: ImportOptions) => void;
}

export function Preview({report, options, onChoose}: PreviewProps) {
  const t = useStrings('spreadsheets');
  const format = useFormat();
  const {problems, added, updated, unchanged} = report;
  const counts = {added: added.count, updated: updated.count, unchanged};
  const questions = QUESTIONS.filter(
    ({option, problem}) => options[option] || problems.first.some(({code}) => code === problem),
  );
  return (
    <>
      {problems.count > 0 ? (
        <Banner kind="danger" text={t('refused', {count: problems.count})} />
      ) : (
        <Row align="stretch">
          {(['added', 'updated', 'unchanged'] as const).map(outcome => (
            <FigureCard key={outcome} label={t(outcome)} value={format.qty(String(counts[outcome]))} />
          ))}
        </Row>
      )}
      {problems.count + added.count + updated.count === 0 && <Banner kind="success" text={t('nothingNew')} />}
      {questions.map(({option, answers}) => (
        <Card key={option}>
          <Text weight="bold">{t(`question.${option}`)}</Text>
          <Chips
            wrap
            label={t(`question.${option}`)}
            options={answers.map(value => ({value, label: t(`answer.${value}`)}))}
            value={options[option]}
            onChange={answer => onChoose({[option]: answer})}
          />
        </Card>
      ))}
      <FindingsCard kind="problems" findings={problems} />
      <ColumnMatches report={report} onMatch={columns => onChoose({columns: {...options.columns, ...columns}})} />
      {problems.count === 0 && (
        <>
          <FindingsCard kind="warnings" findings={report.warnings} />
          <ChangesCard outcome="updated" rows={updated} />
          <ChangesCard outcome="added" rows={added} />
          <FindingsCard kind="notes" findings={report.notes} />
        </>
      )}
    </>
  );
}
