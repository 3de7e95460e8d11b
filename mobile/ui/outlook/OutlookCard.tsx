import type { Intensity } from '@storm-alert/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { corner, gap, PANEL_TEXT_SCALE, useColours } from '../../theme/index.ts';
import { AppText } from '../kit/AppText.tsx';
import { Icon, type IconName } from '../kit/Icon.tsx';
import { LevelBadge } from '../kit/LevelBadge.tsx';
import { TouchTarget } from '../kit/TouchTarget.tsx';
import type { OutlookText } from './outlookText.ts';

interface Props extends OutlookText, PropsWithChildren {
  /** In the Map's panel, in a row of a list, or as a card of its own. */
  where: 'panel' | 'row' | 'page';
  /** Of the storm that the words are about. Without one, the icon shows. */
  level?: Intensity;
  icon?: IconName;
  /** A threat to a place is the one navy card. */
  threat?: boolean;
  onShowCell?: () => void;
}

export function OutlookCard(props: Props): ReactElement {
  const { where, headline, detail, level, icon = 'help-circle-outline', threat } = props;
  const { t } = useTranslation();
  const { threatFrom, threatTo, inset } = useColours();
  const large = where === 'page';
  const textScale = where === 'panel' ? PANEL_TEXT_SCALE : undefined;
  const summaryStyle = [styles.summary, large && styles.roomy];
  const summary = (
    <>
      {level ? (
        <LevelBadge level={level} size={large ? 44 : 32} />
      ) : (
        <Icon name={icon} size={28} tone="secondary" />
      )}
      <View style={styles.words}>
        <AppText
          testID={where === 'panel' ? 'outlook' : undefined}
          kind={large ? 'value' : 'row'}
          tone={threat ? 'onThreat' : 'heading'}
          maxFontSizeMultiplier={textScale}
        >
          {headline}
        </AppText>
        {detail && (
          <AppText
            kind={large ? 'body' : 'caption'}
            tone={threat ? 'onThreatSecondary' : 'secondary'}
            maxFontSizeMultiplier={textScale}
          >
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
  return (
    <LinearGradient
      colors={threat ? [threatFrom, threatTo] : [inset, inset]}
      style={[styles.card, styles[where]]}
    >
      {props.onShowCell ? (
        <TouchTarget
          accessibilityHint={t('panel.showCell')}
          onPress={props.onShowCell}
          style={summaryStyle}
        >
          {summary}
        </TouchTarget>
      ) : (
        <View style={summaryStyle}>{summary}</View>
      )}
      {props.children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', minHeight: 54 },
  panel: { marginHorizontal: gap.md, borderRadius: corner.card - gap.sm },
  row: { borderRadius: corner.menu },
  page: { borderRadius: corner.card },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md - 2,
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm,
  },
  roomy: { paddingHorizontal: gap.gutter, paddingVertical: gap.gutter },
  words: { flex: 1 },
});
