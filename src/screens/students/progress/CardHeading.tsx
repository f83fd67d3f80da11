import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/text/Typography';
import { SPACING } from '../../../themes/metrics';

interface CardHeadingProps {
  title: string;
  isAccented?: boolean;
  /** A figure at the trailing edge. */
  detail?: string;
}

export function CardHeading({
  title,
  isAccented = false,
  detail,
}: CardHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Typography
        variant="subheading"
        color={isAccented ? 'accentText' : 'text'}
        role="heading"
      >
        {title}
      </Typography>
      {detail ? <Typography color="textMuted">{detail}</Typography> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
