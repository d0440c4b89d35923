import type {Category} from '@wdm/domain';
import {Card, Column, Icon, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';

export function CategoryRow({category, onOpen}: {category: Category; onOpen: (category: Category) => void}) {
  const t = useStrings('shop');
  return (
    <Card onPress={() => onOpen(category)}>
      <Row gap="md">
        <Column grow gap="none">
          <Text weight="medium">{category.name}</Text>
          <Text size="small" tone="muted">
            {t('products', {count: category.productCount})}
          </Text>
        </Column>
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Card>
  );
}
