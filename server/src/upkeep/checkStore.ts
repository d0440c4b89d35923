import {brokenReferences, findDamage} from '../db/integrity';
import {readSnapshot, withStore, type StoreLocation} from '../db/store';
import {auditBooks} from '../views/audit/auditBooks';

/** The faults of the database, or if it has none, those of the books. */
export async function checkStore(location: StoreLocation): Promise<string[]> {
  const damage = await withStore(location, {readOnly: true}, ({db}) => findDamage(db));
  if (damage.length > 0) return damage.map(finding => `The database is damaged: ${finding}`);
  return readSnapshot(location, async db => [...(await brokenReferences(db)), ...(await auditBooks(db))]);
}
