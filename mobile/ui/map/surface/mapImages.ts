import arrowDark from '../../../assets/arrow-dark.png';
import arrowLight from '../../../assets/arrow-light.png';
import pin from '../../../assets/pin.png';
import plateDark from '../../../assets/plate-dark.png';
import plateLight from '../../../assets/plate-light.png';
import town from '../../../assets/town.png';

/** The pictures that a scene's symbol layers may name. */
export const MAP_IMAGES = {
  pin,
  town,
  'plate-light': plateLight,
  'plate-dark': plateDark,
  'arrow-light': arrowLight,
  'arrow-dark': arrowDark,
};
