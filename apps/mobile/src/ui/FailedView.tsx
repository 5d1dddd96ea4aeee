import { View } from 'react-native';

import { EmptyView } from './EmptyView';
import { LIVE_REGION, useAnnouncement } from './useAnnouncement';

type FailedViewProps = { title: string; message: string; onRetry: () => void };

export function FailedView({ title, message, onRetry }: FailedViewProps) {
  useAnnouncement(title);
  return (
    <View role="alert" {...LIVE_REGION}>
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
