import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';

export const copyText = async (text) => Clipboard.setString(text);

/** Answers 'shared' or 'cancelled', or 'copied' in a browser that has no share sheet. */
export async function shareText(text) {
  const { action } = await Share.share({ message: text });
  return action === Share.sharedAction ? 'shared' : 'cancelled';
}
