import { checkDepartments } from '../../server/departments/department-file';
import departments from './departments.json';

/**
 * No department has confirmed its hours, phone or entrance. The eye service's hours and position,
 * and the holiday hours of La Tour's children's service, are guesses.
 */
export const DEMO_DEPARTMENTS = checkDepartments(departments);

export const testKeyOf = (departmentId: string) => `test-key-${departmentId}`;
