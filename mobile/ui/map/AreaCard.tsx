import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { areaOutlook } from '../../core/radar/outlook.ts';
import { useTimeline } from '../../state/radar/timelineStore.ts';
import { useBlindOutlook } from '../../state/radar/useOutlook.ts';
import { useRadar } from '../../state/radar/useRadar.ts';
import { corner, gap, themedStyles } from '../../theme/index.ts';
import { Copy } from '../Copy.tsx';
import { Glyph } from '../Glyph.tsx';
import { Tap } from '../Tap.tsx';
import { MAP_TEXT_SCALE } from './metrics.ts';
import { OutlookCard } from './OutlookCard.tsx';
import { useOutlookText } from './outlookText.ts';

/** With no place to speak of: the whole area in a line, and the way to add one. */
export function AreaCard(): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { sweeps } = useRadar();
  const unobserved = useTimeline(({ run }) => run?.listing.unobserved);
  const area = useMemo(() => sweeps && areaOutlook(sweeps, unobserved), [sweeps, unobserved]);
  const blindText = useOutlookText(useBlindOutlook());

  const cell = area?.cells[0];
  const text = !area
    ? blindText
    : cell
      ? {
          headline: t('area.storms', { count: area.cells.length }),
          detail: t('area.strongest', { level: t(`legend.level${cell.intensity}`).toLowerCase() }),
        }
      : {
          headline: t(area.partlyUnseen ? 'area.noneSeen' : 'area.quiet'),
          detail: t(area.partlyUnseen ? 'area.partlyUnseen' : 'area.quietDetail'),
        };

  return (
    <OutlookCard
      {...text}
      cell={cell}
      glyph={area && !area.partlyUnseen ? 'checkmark-circle-outline' : undefined}
    >
      <Tap aria-label={t('area.addPlace')} onPress={() => router.push('/place')} style={styles.add}>
        <Glyph name="add" size={18} tone="onAccent" />
        <Copy kind="label" tone="onAccent" maxFontSizeMultiplier={MAP_TEXT_SCALE}>
          {t('area.place')}
        </Copy>
      </Tap>
    </OutlookCard>
  );
}

const useStyles = themedStyles((colours) => ({
  add: {
    flexDirection: 'row',
    gap: 2,
    marginRight: gap.xs + 1,
    paddingLeft: gap.sm + 2,
    paddingRight: gap.float,
    borderRadius: corner.pill,
    backgroundColor: colours.accentText,
  },
}));
