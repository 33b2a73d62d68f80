import { getBottomSheetOptions } from '../../design-system/screenOptions.ts';
import { BrandsScreen } from './BrandsScreen.tsx';
import { DeleteBrandScreen } from './DeleteBrandScreen.tsx';
import { EditBrandScreen } from './EditBrandScreen.tsx';
import { IdeaBrandScreen } from './IdeaBrandScreen.tsx';
import { SwitchBrandScreen } from './SwitchBrandScreen.tsx';

export const brandScreens = {
  Brands: BrandsScreen,
  EditBrand: EditBrandScreen,
  DeleteBrand: DeleteBrandScreen,
  SwitchBrand: { screen: SwitchBrandScreen, options: getBottomSheetOptions },
  IdeaBrand: { screen: IdeaBrandScreen, options: getBottomSheetOptions },
};
