import arrowDark from '../../../assets/arrow-dark.png';
import arrowLight from '../../../assets/arrow-light.png';
import pin from '../../../assets/pin.png';

/** The pictures that a scene's symbol layers may name. */
export const MAP_IMAGES = { pin, 'arrow-light': arrowLight, 'arrow-dark': arrowDark };
