import { WithDepartment } from '@/components/departments/with-department';
import { DirectionsScreen } from '@/components/directions/directions-screen';

export default function DirectionsRoute() {
  return <WithDepartment screen={DirectionsScreen} />;
}
