import {expect, shown, test} from './support';

const PROBLEMS = {
  backup: 'A backup needs 412 MB free in /var/lib/wdm/backups. Make room, or set WDM_BACKUP_DIR.',
  disk: '380 MB free in /var/lib/wdm',
};

test('a manager hears of trouble on the server without asking, until it is put right', async ({server, openAs}, {
  project,
}) => {
  const fail = (job: keyof typeof PROBLEMS) =>
    server.db
      .insertInto('upkeep_results')
      .values({job, day: '', failingSince: new Date().toISOString(), problem: PROBLEMS[job]})
      .execute();
  await fail('disk');
  const page = await openAs(server.manager);
  await page.clock.install();
  await page.reload();
  // The minute until the app asks again begins with this answer.
  await expect(shown(page, 'The server’s disk is nearly full')).toBeVisible();

  await fail('backup');
  await page.clock.fastForward('01:01');
  const banner = page.getByRole('alert').filter({hasText: 'Backups are failing'});
  const picture = (name: string) => page.screenshot({path: `${project.outputDir}/screens/states/trouble-${name}.png`});
  await expect(banner).toBeVisible();
  await picture('banner');
  await banner.getByText('Details').click();
  for (const problem of Object.values(PROBLEMS)) await expect(shown(page, problem)).toBeInViewport();
  await picture('details');

  await server.db.deleteFrom('upkeep_results').execute();
  await page.clock.fastForward('01:01');
  await expect(page.getByText('Backups are failing')).toHaveCount(0);
});
