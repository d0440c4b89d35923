import type {Migration} from 'kysely';

/** Run in the order of their names. A released migration never changes. */
export const migrations: Record<string, Migration> = {
  '0001_accounts': await import('./0001_accounts'),
  '0002_catalogue': await import('./0002_catalogue'),
  '0003_orders': await import('./0003_orders'),
  '0004_stock': await import('./0004_stock'),
  '0005_billing': await import('./0005_billing'),
  '0006_notifications': await import('./0006_notifications'),
  '0007_production': await import('./0007_production'),
  '0008_reports': await import('./0008_reports'),
  '0009_places': await import('./0009_places'),
  '0010_catalogue_details': await import('./0010_catalogue_details'),
  '0010_imports': await import('./0010_imports'),
  '0011_upkeep': await import('./0011_upkeep'),
  '0012_rounds': await import('./0012_rounds'),
  '0013_codes': await import('./0013_codes'),
  '0013_counts': await import('./0013_counts'),
  '0013_stocktakes': await import('./0013_stocktakes'),
  '0014_unbooked_work': await import('./0014_unbooked_work'),
  '0016_order_search': await import('./0016_order_search'),
  '0017_corrections': await import('./0017_corrections'),
  '0018_money': await import('./0018_money'),
  '0019_shares': await import('./0019_shares'),
  '0020_costs': await import('./0020_costs'),
  '0021_large_days': await import('./0021_large_days'),
};
