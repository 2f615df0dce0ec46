import { openURL } from 'expo-linking';
import { Share } from 'react-native';

export interface LinksService {
  /** Rejects when no app handles `url`. */
  open(url: string): Promise<unknown>;
  shareMessage(message: string): Promise<unknown>;
}

export const deviceLinks: LinksService = {
  open: openURL,
  shareMessage: (message) => Share.share({ message }),
};
