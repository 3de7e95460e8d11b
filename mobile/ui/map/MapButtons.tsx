import { isInCoverage } from '@storm-alert/domain';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { openSystemSettings } from '../../state/platform/systemSettings.ts';
import { locateUser } from '../../state/position/location.ts';
import { choose, useMapChoices } from '../../state/radar/mapChoices.ts';
import { corner, depth, gap, themedStyles } from '../../theme/index.ts';
import { Icon } from '../kit/Icon.tsx';
import { ButtonRow } from '../kit/Row.tsx';
import { showLocalToast } from '../kit/Toast.tsx';
import { TouchTarget } from '../kit/TouchTarget.tsx';

type LayerRowProps = ComponentProps<typeof ButtonRow> & { choice: 'radarOn' | 'temperaturesOn' };

function LayerRow({ choice, ...row }: LayerRowProps): ReactElement {
  const on = useMapChoices((choices) => choices[choice]);
  return (
    <ButtonRow {...row} role="switch" aria-checked={on} onPress={() => choose({ [choice]: !on })}>
      <Icon
        name={on ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={on ? 'accentText' : 'secondary'}
      />
    </ButtonRow>
  );
}

function LocateButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [busy, setBusy] = useState(false);
  const locate = async (): Promise<void> => {
    setBusy(true);
    const found = await locateUser();
    setBusy(false);
    if (found === 'denied') {
      showLocalToast(
        t('locate.denied'),
        openSystemSettings && { label: t('tabs.settings'), onPress: openSystemSettings },
      );
    } else if (found === 'unavailable' || !isInCoverage(found)) {
      showLocalToast(t(found === 'unavailable' ? 'locate.unavailable' : 'locate.outside'));
    } else {
      // With no choice made, the panel speaks of here unless another place is more urgent.
      choose({ watchedId: null, aim: { kind: 'point', point: found } });
    }
  };
  return (
    <TouchTarget
      aria-label={t('locate.title')}
      aria-busy={busy}
      onPress={locate}
      style={styles.floating}
    >
      {busy ? <ActivityIndicator size={18} /> : <Icon name="navigate-outline" />}
    </TouchTarget>
  );
}

/** The layer menu and "locate me", in the map's top corner. */
export function MapButtons({ top }: { top: number }): ReactElement {
  const { t } = useTranslation();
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
        <TouchTarget
          aria-label={t('layers.title')}
          aria-expanded={open}
          onPress={() => {
            setOpen(!open);
            choose({ legendOpen: false });
          }}
          style={styles.floating}
        >
          <Icon name={open ? 'layers' : 'layers-outline'} tone={open ? 'accentText' : 'heading'} />
        </TouchTarget>
        {open ? (
          <View style={[styles.floating, styles.menu]}>
            <LayerRow choice="radarOn" icon="rainy-outline" label={t('layers.radar')} />
            <LayerRow
              choice="temperaturesOn"
              icon="thermometer-outline"
              label={t('layers.temperatures')}
              hint={t('layers.temperaturesHint')}
            />
          </View>
        ) : (
          <LocateButton />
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
    width: 280,
  },
}));
