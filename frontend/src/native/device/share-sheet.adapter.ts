import type * as Clipboard from 'expo-clipboard';
import type { Linking } from 'react-native';
import type Share from 'react-native-share';
import type { FileStorage } from '../../shared/bridge/file-storage';
import type { ShareSheet } from '../../shared/bridge/share-sheet';

export function createNativeShareSheet({
  share,
  clipboard,
  linking,
  fileStorage,
}: {
  share: Pick<typeof Share, 'open'>;
  clipboard: Pick<typeof Clipboard, 'setStringAsync'>;
  linking: Pick<typeof Linking, 'openURL'>;
  fileStorage: Pick<FileStorage, 'getUri'>;
}): ShareSheet {
  return {
    async shareFile({ path, mimeType }) {
      await share.open({ url: fileStorage.getUri({ path }), type: mimeType, failOnCancel: false });
    },
    async copyText({ text }) {
      await clipboard.setStringAsync(text);
    },
    openUrl: ({ url }) => linking.openURL(url),
  };
}
