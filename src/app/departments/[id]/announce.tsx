import { AnnounceScreen } from '@/components/announce/announce-screen';
import { WithDepartment } from '@/components/departments/with-department';

export default function AnnounceRoute() {
  return <WithDepartment screen={AnnounceScreen} />;
}
