import {Screen} from '../../../components/common';
import {Card, Column, Icon, ListRow, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {LIST_GROUPS, LIST_ICONS} from '../lists';

export function SpreadsheetsScreen() {
  const t = useStrings('spreadsheets');
  const navigation = useAppNavigation();
  return (
    <Screen scroll title={t('title')}>
      {(['first', 'later'] as const).map(group => (
        <Card key={group}>
          <Text role="heading" aria-level={2} weight="bold">
            {t(`group.${group}`)}
          </Text>
          <Column gap="none">
            {LIST_GROUPS[group].map(kind => (
              <ListRow
                key={kind}
                icon={LIST_ICONS[kind]}
                title={t(`${kind}.title`)}
                subtitle={t(`${kind}.hint`)}
                trailing={<Icon name="chevron-right" tone="muted" />}
                onPress={() => navigation.navigate('Import', {kind})}
              />
            ))}
          </Column>
        </Card>
      ))}
    </Screen>
  );
}
