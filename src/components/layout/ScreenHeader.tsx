import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { MIN_TOUCH_TARGET, SPACING } from '../../themes/metrics';
import { MAX_HEADER_FONT_SCALE } from '../../themes/typography';
import { IconButton } from '../buttons/IconButton';
import { Typography } from '../text/Typography';

const MAX_LARGE_TITLE_LENGTH = 22;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { gutter, isTablet, isShort } = useLayout();
  const isSmallTitle =
    isShort || (!!onBack && !isTablet) || title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <View
      style={[
        styles.header,
        isTablet && styles.tabletHeader,
        isShort && styles.shortHeader,
        { paddingHorizontal: gutter },
      ]}
    >
      {onBack && (
        <IconButton
          label={t('common.back')}
          icon={ChevronLeft}
          variant="secondary"
          onPress={onBack}
        />
      )}
      <View style={styles.texts}>
        <Typography
          variant={isSmallTitle ? 'heading' : 'title'}
          role="heading"
          numberOfLines={3}
        >
          {title}
        </Typography>
        {subtitle ? (
          <Typography
            variant={isTablet ? 'body' : 'caption'}
            color="textMuted"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </Typography>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  tabletHeader: { paddingTop: 28, paddingBottom: SPACING.lg },
  shortHeader: { paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  texts: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
