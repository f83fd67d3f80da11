import compact from 'lodash/compact';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MiniBelt } from '../../components/belts/MiniBelt';
import { IconButton } from '../../components/buttons/IconButton';
import { ListRow } from '../../components/layout/ListRow';
import { SPACING } from '../../themes/metrics';
import type { BeltFields } from '../../utils/ladder';

interface BeltRowProps {
  belt: BeltFields;
  defaultClassesPerStripe: number;
  holderCount: number;
  onPress(): void;
}

export function BeltRow({
  belt,
  defaultClassesPerStripe,
  holderCount,
  onPress,
}: BeltRowProps): ReactElement {
  const { t } = useTranslation();
  const hasStripes = belt.maxStripes > 0;
  const facts = compact([
    hasStripes && t('common.stripes', { count: belt.maxStripes }),
    hasStripes &&
      t('setup.ladder.classesPerStripe', {
        count: belt.classesPerStripe ?? defaultClassesPerStripe,
      }),
    belt.classesBeforePromotion !== null &&
      t('setup.ladder.classesBeforePromotion', {
        count: belt.classesBeforePromotion,
      }),
    holderCount > 0 && t('setup.ladder.holders', { count: holderCount }),
  ]);
  return (
    <ListRow
      title={belt.name}
      subtitle={facts.join(' · ') || t('setup.ladder.noStripes')}
      leading={<MiniBelt belt={belt} stripes={belt.maxStripes} />}
      hasChevron
      onPress={onPress}
    />
  );
}

interface MovableBeltRowProps {
  belt: BeltFields;
  isFirst: boolean;
  isLast: boolean;
  onMove(step: -1 | 1): void;
}

export function MovableBeltRow({
  belt,
  isFirst,
  isLast,
  onMove,
}: MovableBeltRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={belt.name}
      leading={<MiniBelt belt={belt} stripes={belt.maxStripes} />}
      trailing={
        <View style={styles.arrows}>
          <IconButton
            label={t('setup.ladder.moveUp', { name: belt.name })}
            icon={ArrowUp}
            variant="secondary"
            disabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            label={t('setup.ladder.moveDown', { name: belt.name })}
            icon={ArrowDown}
            variant="secondary"
            disabled={isLast}
            onPress={() => onMove(1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  arrows: { flexDirection: 'row', gap: SPACING.xs },
});
