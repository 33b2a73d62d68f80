import * as Clipboard from 'expo-clipboard';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharingServices } from './SharingServices.ts';
import { uploadFile } from './uploadFile.ts';

export function createSharingServices(): SharingServices {
  return {
    uploader: { uploadFile },
    photoLibrary: {
      saveVideo: async (videoUri) => {
        await Asset.create(videoUri);
      },
      pickVideo: async () => {
        const { assets } = await launchImageLibraryAsync({ mediaTypes: ['videos'], shouldDownloadFromNetwork: true });
        return assets?.[0]?.uri ?? null;
      },
    },
    shareSheet: {
      shareFile: (fileUri) => shareAsync(fileUri),
      shareText: async (text) => {
        await Share.share({ message: text });
      },
    },
    clipboard: {
      copyText: async (text) => {
        await Clipboard.setStringAsync(text);
      },
    },
  };
}
