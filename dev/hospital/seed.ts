import { withMigratedDatabase } from '../../server/database/migrate';
import { saveDepartments } from '../../server/departments/departments';
import { departmentOfKey, saveKey } from '../../server/hospital-keys/keys';
import { DEMO_DEPARTMENTS, testKeyOf } from './demo-departments';

/** Migrates, imports the demo departments and installs their test keys. Safe to repeat. */
export function seedDemoHospitals(databaseUrl: string): Promise<void> {
  return withMigratedDatabase(databaseUrl, async (db) => {
    await saveDepartments(db, DEMO_DEPARTMENTS);
    for (const { id } of DEMO_DEPARTMENTS) {
      if (!(await departmentOfKey(db, testKeyOf(id)))) await saveKey(db, id, testKeyOf(id));
    }
  });
}
