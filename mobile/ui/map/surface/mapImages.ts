import arrowDark from '../../../assets/arrow-dark.png';
import arrowLight from '../../../assets/arrow-light.png';
import pin2 from '../../../assets/pin-2.png';
import pin3 from '../../../assets/pin-3.png';
import pin4Dark from '../../../assets/pin-4-dark.png';
import pin4 from '../../../assets/pin-4.png';
import pinClear from '../../../assets/pin-clear.png';
import pinShower from '../../../assets/pin-shower.png';
import pinSpot from '../../../assets/pin-spot.png';
import pinUnknown from '../../../assets/pin-unknown.png';
import pinWatch from '../../../assets/pin-watch.png';
import pin from '../../../assets/pin.png';
import plateDark from '../../../assets/plate-dark.png';
import plateLight from '../../../assets/plate-light.png';
import town from '../../../assets/town.png';

/** The pictures that a scene's symbol layers may name. */
export const MAP_IMAGES = {
  pin,
  'pin-2': pin2,
  'pin-3': pin3,
  'pin-4': pin4,
  'pin-4-dark': pin4Dark,
  'pin-clear': pinClear,
  'pin-shower': pinShower,
  'pin-spot': pinSpot,
  'pin-unknown': pinUnknown,
  'pin-watch': pinWatch,
  town,
  'plate-light': plateLight,
  'plate-dark': plateDark,
  'arrow-light': arrowLight,
  'arrow-dark': arrowDark,
};
