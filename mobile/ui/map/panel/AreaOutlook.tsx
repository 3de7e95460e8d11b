import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { areaWords } from '../../../core/outlook/area.ts';
import { radarlessWords } from '../../../core/outlook/report.ts';
import { showOnMap } from '../../../state/radar/showOnMap.ts';
import { useKnowledge } from '../../../state/radar/useOutlook.ts';
import { MAP_TEXT_SCALE } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { MoodMark } from '../../outlook/parts.tsx';
import { BAR_BUTTON, BarButton } from './BarButton.tsx';
import { Bulletin } from './Bulletin.tsx';

/** With no place to speak of: the area's strongest storm, and the way to add a place. */
export function AreaOutlook(): ReactElement {
  const { t } = useTranslation();
  const knowledge = useKnowledge();
  const { sky, reader } = knowledge;
  const area = useMemo(() => sky && areaWords(sky, reader), [sky, reader]);
  const words = area ?? radarlessWords(knowledge);
  return (
    <Bulletin words={words} onPress={() => showOnMap({ cellId: words.cellId })}>
      <View style={[BAR_BUTTON, styles.name]}>
        <MoodMark words={words} size={20} />
        <AppText kind="label" tone="secondary" maxFontSizeMultiplier={MAP_TEXT_SCALE}>
          {t('area.name')}
        </AppText>
      </View>
      <BarButton
        words={words}
        icon="add-circle"
        text={t('places.add')}
        onPress={() => router.push('/place')}
      />
    </Bulletin>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
});
