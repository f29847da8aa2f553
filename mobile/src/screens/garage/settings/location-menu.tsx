import { type ReactElement, useState } from 'react';
import type { Location } from '@/api/schema.generated';
import { IconButton } from '@/components/ui/icon-button';
import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import { ArchiveLocationSheet } from './archive-location-sheet';

export function LocationMenu({ location }: { location: Location }): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isArchiveSheetOpen, setIsArchiveSheetOpen] = useState(false);
  const archiveItem: MenuItem = {
    title: 'Archive location',
    subtitle: 'Stop working here and keep its records',
    icon: 'box-archive',
    isDestructive: true,
    onPress: () => setIsArchiveSheetOpen(true),
  };
  return (
    <>
      {!location.isArchived && (
        <IconButton
          icon="more-horizontal"
          label="More actions"
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {isMenuOpen && (
        <MenuSheet
          title={location.name}
          items={[archiveItem]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {isArchiveSheetOpen && (
        <ArchiveLocationSheet location={location} onClose={() => setIsArchiveSheetOpen(false)} />
      )}
    </>
  );
}
