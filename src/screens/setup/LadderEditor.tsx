import groupBy from 'lodash/groupBy';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { RowGroup } from '../../components/layout/Card';
import { Typography } from '../../components/text/Typography';
import { API_LIMITS } from '../../constants/api-limits.generated';
import { useStoreSelector } from '../../redux/hooks';
import { selectStudentsById } from '../../redux/selectors';
import { SPACING } from '../../themes/metrics';
import {
  createBeltDraft,
  moveBelt,
  upsertBelt,
  type BeltDraft,
} from '../../utils/ladder';
import { BeltRow, MovableBeltRow } from './BeltRow';
import { BeltSheet } from './BeltSheet';
import { LadderPresetPicker } from './LadderPresetPicker';

interface LadderEditorProps {
  ladder: BeltDraft[];
  defaultClassesPerStripe: number;
  onChange(ladder: BeltDraft[]): void;
}

export function LadderEditor({
  ladder,
  defaultClassesPerStripe,
  onChange,
}: LadderEditorProps): ReactElement {
  const { t } = useTranslation();
  const studentsById = useStoreSelector(selectStudentsById);
  // Inactive students hold their belts too. A saved belt's key is its id.
  const holdersByKey = useMemo(
    () => groupBy(studentsById, student => student.beltId),
    [studentsById],
  );
  const [openBelt, setOpenBelt] = useState<BeltDraft | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const hasHolders = Object.keys(holdersByKey).length > 0;
  const isFull = ladder.length >= API_LIMITS.beltsPerGymMax;
  const otherBelts = ladder.filter(belt => belt.key !== openBelt?.key);

  function replaceLadder(newLadder: BeltDraft[]): void {
    onChange(newLadder);
    setOpenBelt(null);
    setIsReordering(false);
  }

  return (
    <View style={styles.editor}>
      {!hasHolders && (
        <LadderPresetPicker ladder={ladder} onChange={replaceLadder} />
      )}
      <RowGroup>
        {ladder.length === 0 && (
          <EmptyState
            icon={Layers}
            title={t('setup.ladder.empty')}
            message={t('setup.ladder.emptyHint')}
          />
        )}
        {ladder.map((belt, index) =>
          isReordering ? (
            <MovableBeltRow
              key={belt.key}
              belt={belt}
              isFirst={index === 0}
              isLast={index === ladder.length - 1}
              onMove={step => onChange(moveBelt(ladder, index, index + step))}
            />
          ) : (
            <BeltRow
              key={belt.key}
              belt={belt}
              defaultClassesPerStripe={defaultClassesPerStripe}
              holderCount={holdersByKey[belt.key]?.length ?? 0}
              onPress={() => setOpenBelt(belt)}
            />
          ),
        )}
      </RowGroup>
      <View style={styles.buttons}>
        <PillButton
          label={t('setup.ladder.add')}
          icon={Plus}
          variant="secondary"
          isCompact
          disabled={isFull}
          onPress={() =>
            setOpenBelt(createBeltDraft(ladder[ladder.length - 1]))
          }
        />
        {ladder.length > 1 && (
          <PillButton
            label={t(isReordering ? 'common.done' : 'setup.ladder.reorder')}
            icon={isReordering ? Check : ArrowUpDown}
            variant="secondary"
            isCompact
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </View>
      {ladder.length > 0 && (
        <Typography variant="caption" color="textMuted">
          {isFull
            ? t('setup.ladder.full', { limit: API_LIMITS.beltsPerGymMax })
            : t('setup.ladder.hint')}
        </Typography>
      )}
      {openBelt && (
        <BeltSheet
          belt={openBelt}
          isNew={otherBelts.length === ladder.length}
          otherBeltNames={otherBelts.map(belt => belt.name)}
          holders={holdersByKey[openBelt.key] ?? []}
          defaultClassesPerStripe={defaultClassesPerStripe}
          onApply={belt => replaceLadder(upsertBelt(ladder, belt))}
          onDelete={() => replaceLadder(otherBelts)}
          onClose={() => setOpenBelt(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
