import { lightColors } from '../../theme/colors';

const FOB_PATH =
  'M40.5 28.5Q42 25 45.5 25h5Q54 25 55.5 28.5L66 52q1.7 4 0 8L55.5 83.5Q54 87 50.5 87h-5Q42 87 40.5 83.5L30 60q-1.7-4 0-8Z';
const EYELET_PATH = 'M44.6 33a3.4 3.4 0 1 0 6.8 0a3.4 3.4 0 1 0-6.8 0Z';
const KEYHOLE_PATH = 'M45.4 58.4a6 6 0 1 1 5.2 0L52.5 69h-9Z';
const RING_BACK_PATH = 'M59 22A11 11 0 1 0 42.5 31.53';
const RING_FRONT_PATH = 'M48 33a11 11 0 0 0 11-11';

export interface LogoOptions {
  background?: 'rounded' | 'square' | 'none';
  /** Scales the mark around the centre of the image. */
  scale?: number;
  monochrome?: boolean;
}

/** Returns the SVG of a hotel key fob on its ring. Run `npm run icons` after changing it. */
export function createLogoSvg({
  background = 'rounded',
  scale = 0.9,
  monochrome,
}: LogoOptions = {}): string {
  const { keyCard, keyCardText, keyCardProgress } = lightColors;
  const ringStyle = `fill="none" stroke="${keyCardText}" stroke-width="3" stroke-linecap="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
    <rect width="96" height="96" rx="${background === 'rounded' ? 26 : 0}" fill="${background === 'none' ? 'none' : keyCard}"/>
    <g transform="translate(48 48) scale(${scale}) rotate(35) translate(-48 -48)">
      <path d="${RING_BACK_PATH}" ${ringStyle}/>
      <path d="${FOB_PATH}${EYELET_PATH}${KEYHOLE_PATH}" fill-rule="evenodd" fill="${monochrome ? keyCardText : keyCardProgress}"/>
      <path d="${RING_FRONT_PATH}" ${ringStyle}/>
    </g>
  </svg>`;
}
