import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BeltPicker } from '../../components/belts/BeltPicker';
import { PillButton } from '../../components/buttons/PillButton';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Typography } from '../../components/text/Typography';
import { useStoreSelector } from '../../redux/hooks';
import { selectBelts } from '../../redux/selectors';
import type { ImportUnknownRank } from '../../types/api';

interface RanksStepProps {
  ranks: ImportUnknownRank[];
  onChange(ranks: ImportUnknownRank[]): void;
}

export function RanksStep({ ranks, onChange }: RanksStepProps): ReactElement {
  const { t } = useTranslation();
  const belts = useStoreSelector(selectBelts);
  return (
    <ScrollBody>
      <Typography color="textMuted">{t('imports.ranks.message')}</Typography>
      {ranks.map(rank => (
        <BeltPicker
          key={rank.text}
          label={rank.text}
          hint={t(
            rank.beltId ? 'imports.ranks.mapped' : 'imports.ranks.unmapped',
            { count: rank.rowCount },
          )}
          belts={belts}
          value={rank.beltId}
          onChange={beltId =>
            onChange(
              ranks.map(other =>
                other === rank ? { ...rank, beltId } : other,
              ),
            )
          }
        />
      ))}
      {ranks.some(rank => rank.beltId) && (
        <PillButton
          isCompact
          variant="link"
          label={t('imports.ranks.clear')}
          onPress={() =>
            onChange(ranks.map(rank => ({ ...rank, beltId: null })))
          }
        />
      )}
    </ScrollBody>
  );
}
