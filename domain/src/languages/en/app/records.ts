export const records = {
  show: 'Show',
  active: 'In use',
  archived: 'Archived',
  noneArchived: 'Nothing is archived',
  noneArchivedHint: 'What you archive waits here, and can be restored.',
  archive: 'Archive',
  archiveTitle: 'Archive {{name}}?',
  restore: 'Restore',
  wasArchived: 'Archived',
  wasRestored: 'Restored',
  saveFirst: 'Save your changes first.',
  checkFields: 'Not saved. Check the marked fields.',
};
