import { edgeSwipeBackOptions } from '../../design-system/screenOptions.ts';
import { DataScreen } from './data/DataScreen.tsx';
import { DeleteAccountScreen } from './data/DeleteAccountScreen.tsx';
import { DeleteLocalDataScreen } from './data/DeleteLocalDataScreen.tsx';
import { ProfileAnswerScreen } from './profile/ProfileAnswerScreen.tsx';
import { ReferralsScreen } from './referrals/ReferralsScreen.tsx';
import { SpeechLanguageScreen } from './speech/SpeechLanguageScreen.tsx';
import { StorageScreen } from './storage/StorageScreen.tsx';

export const settingsScreens = {
  Referrals: ReferralsScreen,
  ProfileAnswer: { screen: ProfileAnswerScreen, options: edgeSwipeBackOptions },
  SpeechLanguage: SpeechLanguageScreen,
  Storage: StorageScreen,
  Data: DataScreen,
  DeleteLocalData: DeleteLocalDataScreen,
  DeleteAccount: DeleteAccountScreen,
};
