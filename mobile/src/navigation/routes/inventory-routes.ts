import { AdjustStockScreen } from '@/screens/garage/inventory/adjust-stock-screen';
import { EditPartScreen, NewPartScreen } from '@/screens/garage/inventory/part-form-screens';
import { PartScreen } from '@/screens/garage/inventory/part-screen';

export const inventoryRoutes = {
  NewPart: { screen: NewPartScreen, linking: 'parts/new' },
  Part: { screen: PartScreen, linking: 'parts/:partId' },
  EditPart: { screen: EditPartScreen, linking: 'parts/:partId/edit' },
  AdjustStock: { screen: AdjustStockScreen, linking: 'parts/:partId/adjust' },
};
