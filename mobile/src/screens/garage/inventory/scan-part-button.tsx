import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePartLookup } from '@/api/parts';
import { getBarcodeSearchText, PART_FORMAT } from '@/components/scanner/barcode-formats';
import { ScanButton } from '@/components/scanner/scan-button';
import { useSelectedLocation } from '@/hooks/use-selected-location';

/** Opens the scanned part, or the form of a new one. Several matches go to `onSearch`. */
export function ScanPartButton({ onSearch }: { onSearch: (text: string) => void }): ReactElement {
  const navigation = useNavigation();
  const locationId = useSelectedLocation()?.id;
  const lookUpParts = usePartLookup();

  async function openPart(barcode: string): Promise<void> {
    const activeParts = await lookUpParts({ locationId, barcode });
    const part =
      activeParts[0] ?? (await lookUpParts({ locationId, barcode, isArchived: 'true' }))[0];
    if (!part) {
      navigation.navigate('NewPart', { barcode });
    } else if (activeParts.length > 1) {
      onSearch(getBarcodeSearchText(barcode));
    } else {
      navigation.navigate('Part', { partId: part.id });
    }
  }

  return <ScanButton format={PART_FORMAT} onScan={openPart} />;
}
