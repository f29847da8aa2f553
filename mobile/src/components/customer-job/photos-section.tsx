import { type ReactElement, useState } from 'react';
import type { JobPhoto } from '@/api/schema.generated';
import { PhotoGrid, PhotoTile } from '@/components/photos/photo-grid';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Section } from '@/components/ui/section';

export function PhotosSection({ photos }: { photos: JobPhoto[] }): ReactElement {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  return (
    <Section title="Photos from the garage">
      <PhotoGrid>
        {photos.map((photo) => (
          <PhotoTile key={photo.id} photo={photo} onPress={() => setSelectedId(photo.id)} />
        ))}
      </PhotoGrid>
      <PhotoViewer photos={photos} selectedId={selectedId} onSelect={setSelectedId} />
    </Section>
  );
}
