import noop from 'lodash/noop';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { createStyleHook } from '../../hooks/useTheme';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../themes/metrics';
import { MAX_HEADER_FONT_SCALE } from '../../themes/typography';
import { IconButton } from '../buttons/IconButton';
import { Notice } from '../feedback/Notice';
import { ScrollBody } from '../layout/ScrollBody';
import { Typography } from '../text/Typography';
import { DiscardDialog } from './DiscardDialog';
import { ModalFrame } from './ModalFrame';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
  /** Prevents closing, because a sent request cannot be discarded and its failure needs the form. */
  isSaving?: boolean;
  /** The children bring their own list: the sheet takes its full height and does not scroll. */
  hasOwnList?: boolean;
  /** Stays in view above the scrolling content. */
  banner?: ReactNode;
  /** Shown above the footer, where it is visible whatever the scroll position. */
  errorMessage?: string;
  /** Buttons, kept above the keyboard, the main one last. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A form: centred on a tablet, full screen on a phone. Open while mounted. */
export function Sheet({
  title,
  subtitle,
  hasUnsavedChanges = false,
  isSaving = false,
  hasOwnList = false,
  banner,
  errorMessage,
  footer,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet, isShort, gutter } = useLayout();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = hasUnsavedChanges
    ? () => setIsConfirmingDiscard(true)
    : onClose;
  const barPadding = {
    paddingHorizontal: gutter,
    paddingVertical: isShort ? SPACING.sm : SPACING.lg,
  };

  return (
    <ModalFrame
      label={title}
      isFullScreen={!isTablet}
      onRequestClose={isSaving ? noop : requestClose}
    >
      <View
        style={[
          isTablet && styles.centeredSheet,
          (!isTablet || hasOwnList) && styles.fill,
        ]}
      >
        <View style={[styles.header, barPadding]}>
          <View style={styles.fill}>
            <Typography variant="heading" role="heading" numberOfLines={3}>
              {title}
            </Typography>
            {subtitle ? (
              <Typography
                variant="caption"
                color="textMuted"
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {subtitle}
              </Typography>
            ) : null}
          </View>
          <IconButton
            label={t('common.close')}
            icon={X}
            variant="secondary"
            disabled={isSaving}
            onPress={requestClose}
          />
        </View>
        {banner ? (
          <View style={[styles.banner, { paddingHorizontal: gutter }]}>
            {banner}
          </View>
        ) : null}
        {hasOwnList ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollBody>{children}</ScrollBody>
        )}
        {footer || errorMessage ? (
          <View style={[styles.footer, barPadding]}>
            {errorMessage ? (
              <Notice isPinned tone="danger" message={errorMessage} />
            ) : null}
            <View
              style={[
                styles.buttons,
                (isTablet || isShort) && styles.buttonRow,
              ]}
            >
              {footer}
            </View>
          </View>
        ) : null}
      </View>
      {isConfirmingDiscard && (
        <DiscardDialog
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </ModalFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  fill: { flex: 1 },
  centeredSheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: 860,
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.modalBackground,
    overflow: 'hidden',
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  banner: { paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
  buttons: { gap: SPACING.sm },
  buttonRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
}));
