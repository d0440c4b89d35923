import {EXPORT_FORMATS} from '@wdm/domain';
import {Button, Card, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useDownload} from '../../../services/downloads';
import type {OfferedList} from '../lists';

export function ListIntro({kind}: {kind: OfferedList}) {
  const t = useStrings('spreadsheets');
  const download = useDownload('exportList');
  const exports = EXPORT_FORMATS.map(format => (
    <Button
      key={format}
      grow
      variant="outline"
      icon="download"
      label={t(`format.${format}`)}
      disabled={download.isPending}
      busy={download.isPending && download.variables.query?.format === format}
      onPress={() => download.mutate({params: {kind}, query: {format}})}
    />
  ));
  return (
    <>
      <Card>
        <Text role="heading" aria-level={2} weight="bold">
          {t('import')}
        </Text>
        <Text>{t(`${kind}.columns`)}</Text>
        <Text size="small" tone="muted">
          {t('importHint')}
        </Text>
      </Card>
      <Card>
        <Text role="heading" aria-level={2} weight="bold">
          {t('export')}
        </Text>
        <Text size="small" tone="muted">
          {t('exportHint')}
        </Text>
        <Row align="stretch">{exports}</Row>
      </Card>
    </>
  );
}
