/** The console is tested as it ships, so each run bundles it first. */
export default async function setup() {
  await import('../../scripts/build');
}
