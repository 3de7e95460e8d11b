import type { Target } from '@storm-alert/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HERE_ID, reportOf } from '../../core/outlook/report.ts';
import { showOnMap } from '../../state/radar/showOnMap.ts';
import { useKnowledge } from '../../state/radar/useOutlook.ts';
import { TouchTarget } from '../kit/TouchTarget.tsx';
import { OutlookCard } from '../outlook/OutlookCard.tsx';

const STRETCHED = { alignItems: 'stretch' } as const;

/** A place's outlook, and the way to its Map. Without an id it is the current position's. */
export function ThreatStatus({ id = HERE_ID, ...target }: Target & { id?: string }): ReactElement {
  const { t } = useTranslation();
  const { words } = reportOf(useKnowledge(), { id, ...target });
  return (
    <TouchTarget
      accessibilityHint={t('alert.liveMap')}
      onPress={() => showOnMap({ watchedId: id, cellId: words.cellId })}
      style={STRETCHED}
    >
      <OutlookCard words={words} />
    </TouchTarget>
  );
}
