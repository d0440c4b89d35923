import type {ReportSummary} from '@wdm/domain';
import {Card, Divider, Row, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {figures, type FigureName} from '../figures';
import {useFigureText} from '../useFigureText';

/** How a figure is worked out and, given the summary, what it comes to. */
export function Explanation({name, summary}: {name: FigureName; summary?: ReportSummary}) {
  const t = useStrings('reports');
  const words = useStrings('figures');
  const format = useFormat();
  const text = useFigureText();
  const {parts, missed} = figures[name];
  const [part, whole] = (parts ?? []).map(field => {
    const amount = summary?.[field];
    return typeof amount === 'string' ? format.money(amount) : amount;
  });
  return (
    <Card>
      {summary && (
        <>
          <Row wrap align="baseline" justify="space-between">
            <Text size="display" weight="bold">
              {text.value(name, summary)}
            </Text>
            {parts && <Text weight="medium">{words('partOf', {part, whole})}</Text>}
          </Row>
          <ValueRow label={t('before')} value={text.value(name, summary.previous)} />
          <Divider />
        </>
      )}
      <Text role="heading" size="small" weight="bold">
        {t('how')}
      </Text>
      <Text size="small">{words(`how.${name}`)}</Text>
      {missed && (
        <Text size="caption" tone="muted">
          {words('how.due')}
        </Text>
      )}
    </Card>
  );
}
