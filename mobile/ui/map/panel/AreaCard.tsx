import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { areaOutlook } from '../../../core/radar/outlook.ts';
import { choose } from '../../../state/radar/mapChoices.ts';
import { useTimeline } from '../../../state/radar/timelineStore.ts';
import { useRadarlessOutlook } from '../../../state/radar/useOutlook.ts';
import { useRadar } from '../../../state/radar/useRadar.ts';
import { corner, gap, themedStyles, MAP_TEXT_SCALE } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { Icon } from '../../kit/Icon.tsx';
import { TouchTarget } from '../../kit/TouchTarget.tsx';
import { OutlookCard } from '../../outlook/OutlookCard.tsx';
import { useOutlookText } from '../../outlook/outlookText.ts';

/** With no place to speak of: the whole area in a line, and the way to add one. */
export function AreaCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { courses } = useRadar();
  const unobserved = useTimeline(({ run }) => run?.listing.unobserved);
  const area = useMemo(() => courses && areaOutlook(courses, unobserved), [courses, unobserved]);
  const radarlessText = useOutlookText(useRadarlessOutlook());

  const cell = area?.cells[0];
  const text = !area
    ? radarlessText
    : cell
      ? {
          headline: t('area.storms', { count: area.cells.length }),
          detail: t('area.strongest', { level: t(`legend.level${cell.intensity}`).toLowerCase() }),
        }
      : {
          headline: t(area.partlyUnobserved ? 'area.noneSeen' : 'area.quiet'),
          detail: t(area.partlyUnobserved ? 'area.partlyUnobserved' : 'area.quietDetail'),
        };

  return (
    <OutlookCard
      {...text}
      where="panel"
      level={cell?.intensity}
      onShowCell={cell && (() => choose({ cellId: cell.id }))}
      icon={area && !area.partlyUnobserved ? 'checkmark-circle-outline' : undefined}
    >
      <TouchTarget
        aria-label={t('places.add')}
        onPress={() => router.push('/place')}
        style={styles.add}
      >
        <Icon name="add" size={18} tone="onAccent" />
        <AppText kind="label" tone="onAccent" maxFontSizeMultiplier={MAP_TEXT_SCALE}>
          {t('area.place')}
        </AppText>
      </TouchTarget>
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
