import type { Words } from '@storm-alert/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Menu } from 'react-native-paper';

import { SPOT_ID, type Report } from '../../../core/outlook/report.ts';
import { showOnMap } from '../../../state/radar/showOnMap.ts';
import { corner, gap, MAP_TEXT_SCALE, themedStyles } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { Icon } from '../../kit/Icon.tsx';
import { ButtonRow } from '../../kit/Row.tsx';
import { TouchTarget } from '../../kit/TouchTarget.tsx';
import { MoodMark, tonesOf } from '../../outlook/parts.tsx';
import { BAR_BUTTON } from './BarButton.tsx';

const MENU_WIDTH = 340;

function useNameOf(): (report: Report) => string {
  const { t } = useTranslation();
  return ({ place }) => place.name ?? t('position.name');
}

/** Another place's threat, which stays in sight beside the chosen place's words. */
export function ThreatChip({ report, beside }: { report: Report; beside: Words }): ReactElement {
  const styles = useStyles();
  const name = useNameOf()(report);
  return (
    <TouchTarget
      testID="threat-elsewhere"
      aria-label={`${name}. ${report.words.headline}`}
      onPress={() => showOnMap({ watchedId: report.place.id })}
      style={[BAR_BUTTON, styles.chipButton]}
    >
      <View style={[styles.chip, beside.mood === 'threat' && styles.chipOnNavy]}>
        <MoodMark words={report.words} size={18} />
        <AppText
          kind="caption"
          tone="onThreat"
          numberOfLines={1}
          maxFontSizeMultiplier={MAP_TEXT_SCALE}
          style={styles.shrinking}
        >
          {name}
        </AppText>
      </View>
    </TouchTarget>
  );
}

/** The chosen place's name, which opens a list of every place with its headline. */
export function PlaceChooser({
  reports,
  chosen,
}: {
  reports: Report[];
  chosen: Report;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = useNameOf();
  const width = Math.min(MENU_WIDTH, useWindowDimensions().width - 2 * gap.gutter);
  const [menuAt, setMenuAt] = useState<{ x: number; y: number } | null>(null);
  const several = reports.some((report) => report !== chosen);
  const tones = tonesOf(chosen.words);
  const show = ({ place }: Report): void => {
    setMenuAt(null);
    if (place.id !== SPOT_ID) showOnMap({ watchedId: place.id });
  };
  return (
    <>
      <TouchTarget
        aria-label={t('panel.choosePlace', { name: nameOf(chosen) })}
        onPress={({ currentTarget }) =>
          several ? currentTarget.measureInWindow((x, y) => setMenuAt({ x, y })) : show(chosen)
        }
        style={[BAR_BUTTON, styles.shrinking]}
      >
        <MoodMark words={chosen.words} size={20} />
        <AppText
          kind="label"
          tone={tones.strong}
          numberOfLines={1}
          maxFontSizeMultiplier={MAP_TEXT_SCALE}
          style={styles.shrinking}
        >
          {nameOf(chosen)}
        </AppText>
        {several && <Icon name="caret-down" size={12} tone={tones.soft} />}
      </TouchTarget>
      {/* Mounted only while open: a closed menu takes the keyboard's focus as it mounts. */}
      {menuAt && (
        <Menu
          visible
          anchor={menuAt}
          onDismiss={() => setMenuAt(null)}
          overlayAccessibilityLabel={t('layers.close')}
          contentStyle={styles.menu}
        >
          <ScrollView style={[styles.list, { width }]}>
            {reports.map((report) => (
              <ButtonRow
                key={report.place.id}
                role="menuitem"
                icon={<MoodMark words={report.words} size={24} />}
                label={nameOf(report)}
                hint={report.words.headline}
                onPress={() => show(report)}
              >
                <View>{report === chosen && <Icon name="checkmark" tone="accentText" />}</View>
              </ButtonRow>
            ))}
          </ScrollView>
        </Menu>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  shrinking: { flexShrink: 1 },
  chipButton: { maxWidth: '42%' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs + 1,
    padding: 2,
    paddingRight: gap.sm + 2,
    borderRadius: corner.pill,
    backgroundColor: colours.threatFrom,
  },
  chipOnNavy: { backgroundColor: colours.threatTo },
  menu: { borderRadius: corner.menu },
  list: { maxHeight: 320 },
}));
