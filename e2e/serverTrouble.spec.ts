import {expect, shown, test} from './support';

test('a manager hears of trouble on the server without asking, until it is put right', async ({server, openAs}, {
  project,
}) => {
  const page = await openAs(server.manager);
  await page.clock.install();
  await page.reload();
  await expect(shown(page, 'Outgoing')).toBeVisible();

  const failingSince = new Date().toISOString();
  const problems = {
    backup: 'A backup needs 412 MB free in /var/lib/wdm/backups. Make room, or set WDM_BACKUP_DIR.',
    disk: '380 MB free in /var/lib/wdm',
  };
  for (const job of ['disk', 'backup'] as const) {
    await server.db.insertInto('upkeep_results').values({job, day: '', failingSince, problem: problems[job]}).execute();
  }
  await page.clock.fastForward('01:01');
  const banner = page.getByRole('alert').filter({hasText: 'Backups are failing'});
  const picture = (name: string) => page.screenshot({path: `${project.outputDir}/screens/states/trouble-${name}.png`});
  await expect(banner).toBeVisible();
  await picture('banner');
  await banner.getByText('Details').click();
  for (const problem of Object.values(problems)) await expect(shown(page, problem)).toBeInViewport();
  await picture('details');

  await server.db.deleteFrom('upkeep_results').execute();
  await page.clock.fastForward('01:01');
  await expect(page.getByText('Backups are failing')).toHaveCount(0);
});
