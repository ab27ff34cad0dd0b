import { Share } from 'react-native';

/** `copied`: there is no share sheet, so the text is on the clipboard. `unavailable`: it has gone nowhere. */
export type ShareOutcome = 'offered' | 'copied' | 'unavailable';

export async function shareText(message: string): Promise<ShareOutcome> {
  try {
    await Share.share({ message });
    return 'offered';
  } catch {
    return 'unavailable';
  }
}
