import type { ImportFile } from '@rotorbook/client';
import { View } from 'react-native';

import { corners, space, themed } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useIsWide } from '@/ui/usePane';

import { useFileDrop } from './useFileDrop';

type DropZoneProps = { onDrop: (files: ImportFile[]) => void };

export function DropZone({ onDrop }: DropZoneProps) {
  const styles = useStyles();
  const wide = useIsWide();
  const { possible, hovering } = useFileDrop(onDrop);
  if (!hovering && !(possible && wide)) return null;

  const tone = hovering ? 'action' : 'secondary';
  return (
    <View style={[styles.zone, hovering && styles.hovering]}>
      <Icon name="download-outline" size={20} tone={tone} />
      <Text weight="medium" tone={tone}>
        {hovering ? 'Drop to preview' : 'Or drop files here'}
      </Text>
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  zone: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: corners.card,
  },
  hovering: { borderColor: colors.actionText, backgroundColor: colors.actionTint },
}));
