import { ActionSheetIOS, Alert } from 'react-native';
import type { Dialogs } from './SystemServices.ts';

export const dialogs: Dialogs = {
  confirmAction: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(title, message, [
        {
          text: cancelLabel,
          style: 'cancel',
          onPress: () => {
            resolve(false);
          },
        },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => {
            resolve(true);
          },
        },
      ]);
    }),

  chooseMenuItem: (items, title) =>
    new Promise((resolve) => {
      ActionSheetIOS.showActionSheetWithOptions(
        {
          title,
          options: [...items.map((item) => item.label), 'Cancel'],
          cancelButtonIndex: items.length,
          disabledButtonIndices: items.flatMap((item, index) => (item.isDisabled ? [index] : [])),
          destructiveButtonIndex: items.flatMap((item, index) => (item.isDestructive ? [index] : [])),
        },
        (selectedIndex) => {
          resolve(items[selectedIndex] ?? null);
        },
      );
    }),

  promptForText: ({ title, message, confirmLabel, defaultText }) =>
    new Promise((resolve) => {
      Alert.prompt(
        title,
        message,
        [
          {
            text: 'Cancel',
            style: 'cancel',
            onPress: () => {
              resolve(null);
            },
          },
          {
            text: confirmLabel,
            isPreferred: true,
            onPress: (text?: string) => {
              resolve(text ?? '');
            },
          },
        ],
        'plain-text',
        defaultText,
      );
    }),
};
