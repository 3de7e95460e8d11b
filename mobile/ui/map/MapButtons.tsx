import { isInCoverage, type Point } from '@storm-alert/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { locateUser } from '../../state/location.ts';
import { choose, useMapChoices } from '../../state/radar/mapChoices.ts';
import { HERE_ID } from '../../state/radar/useWatched.ts';
import { openSystemSettings } from '../../state/systemSettings.ts';
import { corner, depth, gap, themedStyles } from '../../theme/index.ts';
import { Copy } from '../Copy.tsx';
import { Glyph, type GlyphName } from '../Glyph.tsx';
import { Tap } from '../Tap.tsx';
import { showToast } from '../Toast.tsx';
import { MAP_TEXT_SCALE } from './metrics.ts';

interface LayerRowProps {
  choice: 'radarOn' | 'temperaturesOn';
  glyph: GlyphName;
  label: string;
  hint?: string;
}

function LayerRow({ choice, glyph, label, hint }: LayerRowProps): ReactElement {
  const styles = useStyles();
  const on = useMapChoices((choices) => choices[choice]);
  return (
    <Tap
      role="switch"
      aria-checked={on}
      aria-label={label}
      onPress={() => choose({ [choice]: !on })}
      style={styles.row}
    >
      <Glyph name={glyph} size={20} tone="secondary" />
      <View style={styles.rowText}>
        <Copy kind="row" maxFontSizeMultiplier={MAP_TEXT_SCALE}>
          {label}
        </Copy>
        {hint && (
          <Copy kind="caption" maxFontSizeMultiplier={MAP_TEXT_SCALE}>
            {hint}
          </Copy>
        )}
      </View>
      <Glyph
        name={on ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={on ? 'accentText' : 'secondary'}
      />
    </Tap>
  );
}

function LocateButton({ onLocated }: { onLocated: (point: Point) => void }): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const [busy, setBusy] = useState(false);
  const locate = async (): Promise<void> => {
    setBusy(true);
    const found = await locateUser();
    setBusy(false);
    if (found === 'denied') {
      showToast(
        t('locate.denied'),
        openSystemSettings && { label: t('locate.settings'), onPress: openSystemSettings },
      );
    } else if (found === 'unavailable' || !isInCoverage(found)) {
      showToast(t(found === 'unavailable' ? 'locate.unavailable' : 'locate.outside'));
    } else {
      choose({ watchedId: HERE_ID });
      onLocated(found);
    }
  };
  return (
    <Tap aria-label={t('locate.title')} aria-busy={busy} onPress={locate} style={styles.floating}>
      {busy ? <ActivityIndicator size={18} /> : <Glyph name="navigate-outline" />}
    </Tap>
  );
}

/** The layer menu and "locate me", in the map's top corner. */
export function MapButtons({
  top,
  onLocated,
}: {
  top: number;
  onLocated: (point: Point) => void;
}): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <>
      {open && (
        <Pressable
          role="button"
          aria-label={t('layers.close')}
          style={StyleSheet.absoluteFill}
          onPress={() => setOpen(false)}
        />
      )}
      <View style={[styles.column, { top }]}>
        <Tap
          aria-label={t('layers.title')}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.floating}
        >
          <Glyph name={open ? 'layers' : 'layers-outline'} tone={open ? 'accentText' : 'heading'} />
        </Tap>
        {open ? (
          <View style={[styles.floating, styles.menu]}>
            <LayerRow choice="radarOn" glyph="rainy-outline" label={t('layers.radar')} />
            <LayerRow
              choice="temperaturesOn"
              glyph="thermometer-outline"
              label={t('layers.temperatures')}
              hint={t('layers.temperaturesHint')}
            />
          </View>
        ) : (
          <LocateButton onLocated={onLocated} />
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  column: {
    position: 'absolute',
    right: gap.float,
    alignItems: 'flex-end',
    gap: gap.sm,
    pointerEvents: 'box-none',
  },
  floating: {
    borderRadius: corner.menu,
    backgroundColor: colours.floating,
    boxShadow: depth.control,
  },
  menu: {
    backgroundColor: colours.card,
    boxShadow: `${depth.card}, 0 0 0 1px ${colours.divider}`,
    paddingVertical: gap.xs,
    minWidth: 232,
  },
  row: { flexDirection: 'row', gap: gap.md, paddingHorizontal: gap.float, paddingVertical: gap.xs },
  rowText: { flexGrow: 1 },
}));
