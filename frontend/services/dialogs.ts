import {Alert} from 'react-native';

import {i18n} from '@/services/i18n';

export type Notice = {title: string; message: string};
export type Question = Notice & {confirmLabel: string; isDestructive?: boolean};

export type Dialogs = {
  tell: (notice: Notice) => void;
  confirm: (question: Question) => Promise<boolean>;
};

export const phoneDialogs: Dialogs = {
  tell: ({title, message}) =>
    Alert.alert(title, message, [{text: i18n.t('common.ok')}]),

  confirm: ({title, message, confirmLabel, isDestructive}) =>
    new Promise(resolve => {
      const decline = () => resolve(false);
      Alert.alert(
        title,
        message,
        [
          {text: i18n.t('common.cancel'), style: 'cancel', onPress: decline},
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        {cancelable: true, onDismiss: decline},
      );
    }),
};
