import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** What TalkBack and a browser's screen reader read out when it changes. VoiceOver needs `useAnnounced`. */
export function LiveRegion(props: ViewProps & { role: 'alert' | 'status' }): ReactElement {
  // Android ignores `aria-live` on a Text, and flattens a View that has nothing else to keep it.
  return <View {...props} aria-live="polite" collapsable={false} />;
}
