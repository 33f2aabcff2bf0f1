import { BelowLevelOne } from '@/components/departments/below-level-one';
import { DepartmentList } from '@/components/departments/department-list';

export default function DepartmentsRoute() {
  return (
    <BelowLevelOne>
      <DepartmentList />
    </BelowLevelOne>
  );
}
