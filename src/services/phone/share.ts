import Share from 'react-native-share';
import type { Shared } from '../Device';

export async function share(item: Shared): Promise<void> {
  // With a single `url`, Android adds an extension to the file's name and iOS does not.
  const content =
    'message' in item
      ? { message: item.message }
      : {
          urls: [`data:${item.mimeType};base64,${item.base64}`],
          filenames: [item.fileName],
          type: item.mimeType,
          useInternalStorage: true,
        };
  await Share.open({ ...content, title: item.title, subject: item.title, failOnCancel: false });
}
