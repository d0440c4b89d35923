export interface SettingsTable {
  id: 'business';
  json: string;
}

declare module '../../db/tables' {
  interface Tables {
    settings: SettingsTable;
  }
}
