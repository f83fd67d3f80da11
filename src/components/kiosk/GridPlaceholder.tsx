import { useNavigation } from '@react-navigation/native';
import range from 'lodash/range';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKioskLayout } from '../../hooks/useKioskLayout';
import { createStyleHook } from '../../hooks/useTheme';
import { useStoreSelector } from '../../redux/hooks';
import {
  selectActiveRoster,
  selectGym,
  selectHasSnapshot,
  selectSyncStatus,
} from '../../redux/selectors';
import { RADIUS } from '../../themes/metrics';
import type { RootNavigation } from '../../types/navigation';
import { TILE_GAP } from '../../utils/grid-layout';
import { PillButton } from '../buttons/PillButton';
import { EmptyState } from '../feedback/EmptyState';
import { SnapshotPlaceholder } from '../feedback/SnapshotPlaceholder';
import { ScrollBody } from '../layout/ScrollBody';

const SKELETON_ROW_COUNT = 4;

function SkeletonGrid(): ReactElement {
  const { t } = useTranslation();
  const { grid, leftPadding } = useKioskLayout();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, { paddingLeft: leftPadding }]}
    >
      {range(SKELETON_ROW_COUNT * grid.columnCount).map(index => (
        <View
          key={index}
          style={[
            styles.tile,
            { width: grid.tileWidth, height: grid.tileHeight },
          ]}
        />
      ))}
    </View>
  );
}

interface GridPlaceholderProps {
  query: string;
  onClearQuery(): void;
}

/** Takes the grid's place when there is no tile to show, and says why. */
export function GridPlaceholder({
  query,
  onClearQuery,
}: GridPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const hasPin = useStoreSelector(state => !!selectGym(state)?.staffPinHash);
  const hasSnapshot = useStoreSelector(selectHasSnapshot);
  const hasStudents = useStoreSelector(
    state => selectActiveRoster(state).length > 0,
  );
  const hasFailed = useStoreSelector(
    state => selectSyncStatus(state).hasFirstSnapshotFailed,
  );

  if (!hasSnapshot && !hasFailed) {
    return <SkeletonGrid />;
  }
  return (
    <ScrollBody>
      {!hasSnapshot && <SnapshotPlaceholder />}
      {hasSnapshot && !hasStudents && (
        <EmptyState
          icon={Users}
          title={t('kiosk.noStudents.title')}
          message={t('kiosk.noStudents.message')}
        />
      )}
      {hasStudents && (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('kiosk.noMatch.title', { query: query.trim() })}
          message={t('kiosk.noMatch.message')}
        >
          <PillButton
            label={t('common.showEveryone')}
            variant="secondary"
            onPress={onClearQuery}
          />
        </EmptyState>
      )}
      {!hasPin && !hasStudents && (
        <PillButton
          label={t('kiosk.openStaffArea')}
          variant="link"
          onPress={() => navigation.navigate('StaffPin')}
        />
      )}
    </ScrollBody>
  );
}

const useStyles = createStyleHook(colors => ({
  skeleton: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: TILE_GAP,
    overflow: 'hidden',
  },
  tile: { borderRadius: RADIUS.tile, backgroundColor: colors.surface },
}));
