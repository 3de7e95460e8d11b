import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapChoices } from '../../state/radar/mapChoices.ts';
import { usePlayback } from '../../state/radar/usePlayback.ts';
import { gap, themedStyles, TOUCH_SIZE } from '../../theme/index.ts';
import { useLocalToasts } from '../kit/Toast.tsx';
import { CellSheet } from './cell/CellSheet.tsx';
import { Legend, LegendButton } from './Legend.tsx';
import { LiveMap } from './LiveMap.tsx';
import { MapButtons } from './MapButtons.tsx';
import { OutlookPanel } from './panel/OutlookPanel.tsx';
import { StatusHeader } from './StatusHeader.tsx';
import { TimeControls } from './time/TimeControls.tsx';
import { useFailureToast } from './useFailureToast.ts';
import { useSize } from './useSize.ts';

/** The sheet leaves the rest of the map for the cell that it describes. */
const SHEET_SHARE = 0.54;
/** The open legend takes the panel's place, and leaves the rest for the map that it explains. */
const LEGEND_SHARE = 0.44;

/** The screen's timers, apart from it so that they redraw nothing. */
function Timers(): null {
  usePlayback();
  useFailureToast();
  return null;
}

export function MapScreen(): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + gap.float;
  const [stage, onStageLayout] = useSize();
  const [controls, onControlsLayout] = useSize();
  const [foot, onFootLayout] = useSize();
  const [sheetHeight, setSheetHeight] = useState(0);
  const sheetOpen = useMapChoices(({ cellId }) => cellId !== null);
  const legendOpen = useMapChoices((choices) => choices.legendOpen);

  const bottom = Math.max(sheetOpen ? sheetHeight : 0, foot?.height ?? 0);
  useLocalToasts((controls?.height ?? 0) + bottom);
  return (
    <View style={styles.screen}>
      <View style={styles.stage} onLayout={onStageLayout}>
        {stage && foot && <LiveMap {...stage} top={top + TOUCH_SIZE} bottom={bottom} />}
        <View style={styles.foot} onLayout={onFootLayout} aria-hidden={sheetOpen}>
          {legendOpen && stage ? (
            <Legend maxHeight={stage.height * LEGEND_SHARE} />
          ) : (
            <OutlookPanel />
          )}
        </View>
        <StatusHeader top={top} />
        {foot && !sheetOpen && !legendOpen && (
          <View style={[styles.legend, { bottom }]}>
            <LegendButton />
          </View>
        )}
        {stage && <CellSheet maxHeight={stage.height * SHEET_SHARE} onHeight={setSheetHeight} />}
        <MapButtons top={top} />
      </View>
      <View onLayout={onControlsLayout}>
        <TimeControls />
      </View>
      <Timers />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  stage: { flex: 1, overflow: 'hidden' },
  legend: { position: 'absolute', left: gap.float },
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
}));
