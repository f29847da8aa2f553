import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDirectoryLocation } from '@/api/directory';
import { ScreenHeader } from '@/components/ui/screen-header';

export function GarageDetailScreen({
  route,
}: StaticScreenProps<{ locationId: string }>): ReactElement {
  const query = useDirectoryLocation(route.params.locationId);
  return <ScreenHeader title={query.data?.garageName ?? 'Garage'} />;
}
