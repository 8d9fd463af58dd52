import { Share } from 'react-native';

export type ShareOutcome = 'offered' | 'copied';

export async function shareText(message: string): Promise<ShareOutcome> {
  await Share.share({ message });
  return 'offered';
}
