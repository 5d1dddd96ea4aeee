import { View } from 'react-native';

import { EmptyView } from './EmptyView';
import { useAnnouncement } from './useAnnouncement';

type FailedViewProps = { title: string; message: string; onRetry: () => void };

export function FailedView({ title, message, onRetry }: FailedViewProps) {
  useAnnouncement(title);
  return (
    <View role="alert" aria-live="polite">
      <EmptyView
        icon="cloud-offline-outline"
        accent="grey"
        title={title}
        message={message}
        actions={[{ label: 'Try again', icon: 'refresh', onPress: onRetry }]}
      />
    </View>
  );
}
