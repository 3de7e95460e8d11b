import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { lastSighting } from '../../../core/outlook/cellReport.ts';
import { useInSight } from '../../../state/platform/inSight.ts';
import { choose, useMapChoices } from '../../../state/radar/mapChoices.ts';
import { useTimeline } from '../../../state/radar/timelineStore.ts';
import { corner, depth, gap, motionMs, themedStyles } from '../../../theme/index.ts';
import { CellFacts } from './CellFacts.tsx';

const EASE = { duration: motionMs.ease };
const HANDLE_HEIGHT = 14;

const close = (): void => choose({ cellId: null });

interface Props {
  maxHeight: number;
  onHeight: (height: number) => void;
}

/** The selected cell's sheet. It stands above the time controls, so that they stay in reach. */
export function CellSheet({ maxHeight, onHeight }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const cellId = useMapChoices((choices) => choices.cellId);
  const lastSeen = useTimeline(({ run }) =>
    run && cellId ? lastSighting(run, cellId) : undefined,
  );

  useEffect(() => {
    if (cellId && !lastSeen) close();
  }, [cellId, lastSeen]);

  // Android's back button closes the sheet before it closes the app.
  const takesBack = useInSight() && !!lastSeen && Platform.OS !== 'web';
  useEffect(() => {
    if (!takesBack) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [takesBack]);

  if (!lastSeen) return null;
  return (
    <BottomSheet
      accessible={false}
      accessibilityLabel={t('panel.showCell')}
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      animationConfigs={EASE}
      onClose={close}
      backgroundStyle={styles.sheet}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.grip}
    >
      <BottomSheetScrollView
        testID="cell-sheet"
        onContentSizeChange={(_, height) => onHeight(Math.min(maxHeight, height + HANDLE_HEIGHT))}
      >
        <CellFacts lastSeen={lastSeen} onClose={close} />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = themedStyles((colours) => ({
  sheet: {
    borderRadius: 0,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
    backgroundColor: colours.card,
    boxShadow: depth.card,
  },
  handle: { height: HANDLE_HEIGHT, paddingTop: gap.sm, paddingBottom: 0 },
  grip: { width: 36, backgroundColor: colours.faint },
}));
