import { StyleSheet, View } from 'react-native';

import { FloatingPanel, PANEL_HEIGHT } from '../canvas/overlays/FloatingPanel';
import { DotGrid } from '../design/DotGrid';
import { IconButton } from '../design/IconButton';
import { Skeleton } from '../design/Skeleton';
import { createThemedStyles } from '../design/theme';
import { radii, spacing } from '../design/tokens';
import { useIsShort } from '../design/useIsShort';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { MAX_TOOLBAR_WIDTH, useWorkspaceLayout } from './useWorkspaceLayout';

export function BoardSkeleton() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isShort = useIsShort();
  const { padding } = useWorkspaceLayout(false);
  return (
    <View style={styles.screen}>
      <DotGrid />
      <View style={[styles.layout, padding]}>
        <FloatingPanel>
          <IconButton icon="chevron-left" label="Back" onPress={() => navigation.popTo('Boards')} />
          <Skeleton width={140} />
        </FloatingPanel>
        <View accessible role="progressbar" aria-label="Opening the board" style={styles.cards}>
          <Skeleton width={150} height={84} radius={radii.large} />
          <Skeleton width={120} height={44} radius={radii.full} style={styles.centered} />
          {!isShort && (
            <Skeleton width={150} height={84} radius={radii.large} style={styles.trailing} />
          )}
        </View>
        <Skeleton width="100%" height={PANEL_HEIGHT} radius={radii.sheet} style={styles.toolbar} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    layout: { flex: 1, justifyContent: 'space-between' },
    cards: { width: 280, alignSelf: 'center', gap: spacing.xl },
    centered: { alignSelf: 'center' },
    trailing: { alignSelf: 'flex-end' },
    toolbar: { maxWidth: MAX_TOOLBAR_WIDTH, alignSelf: 'center' },
  })
);
