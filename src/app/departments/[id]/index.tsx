import { DepartmentDetail } from '@/components/departments/department-detail';
import { WithDepartment } from '@/components/departments/with-department';

export default function DepartmentRoute() {
  return <WithDepartment screen={DepartmentDetail} />;
}
