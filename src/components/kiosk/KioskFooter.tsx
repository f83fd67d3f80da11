import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsSyncDelayed } from '../../hooks/useIsSyncDelayed';
import { useKioskLayout } from '../../hooks/useKioskLayout';
import { useLayout } from '../../hooks/useLayout';
import { createStyleHook } from '../../hooks/useTheme';
import { useStoreSelector } from '../../redux/hooks';
import { selectAccount, selectSyncStatus } from '../../redux/selectors';
import { SPACING } from '../../themes/metrics';
import { MAX_DISPLAY_FONT_SCALE } from '../../themes/typography';
import { Badge } from '../feedback/Badge';
import { Typography } from '../text/Typography';

/** Below this width, Undo takes the whole footer while it shows. */
const MIN_SHARED_FOOTER_WIDTH = 700;

function PendingBadge(): ReactElement | null {
  const { t } = useTranslation();
  const { isOffline, pendingOperationCount, oldestPendingAt } =
    useStoreSelector(selectSyncStatus);
  const isDelayed = useIsSyncDelayed(oldestPendingAt);
  if (isDelayed) {
    return (
      <Badge
        tone="warning"
        icon={isOffline ? CloudOff : RefreshCw}
        label={t('common.sync.pending', { count: pendingOperationCount })}
      />
    );
  }
  return isOffline ? (
    <Badge icon={CloudOff} label={t('common.sync.offline')} />
  ) : null;
}

export const KioskFooter = memo(function KioskFooterContent({
  isUndoVisible,
}: {
  isUndoVisible: boolean;
}): ReactElement {
  const styles = useStyles();
  const { width } = useLayout();
  const { leftPadding, rightPadding, footerHeight } = useKioskLayout();
  const gymName = useStoreSelector(state => selectAccount(state)?.gymName);
  return (
    <View
      style={[
        styles.footer,
        {
          height: footerHeight,
          paddingLeft: leftPadding,
          paddingRight: rightPadding,
        },
      ]}
    >
      {(!isUndoVisible || width >= MIN_SHARED_FOOTER_WIDTH) && (
        <>
          <Typography
            variant="bodyStrong"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            style={[styles.gymName, isUndoVisible && styles.gymNameBesideUndo]}
          >
            {gymName}
          </Typography>
          <PendingBadge />
        </>
      )}
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  gymName: { flexShrink: 1 },
  gymNameBesideUndo: { maxWidth: '25%' },
}));
