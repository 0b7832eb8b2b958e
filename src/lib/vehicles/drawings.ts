import coupe from '../../../assets/vehicles/coupe.svg';
import estate from '../../../assets/vehicles/estate.svg';
import hatchback from '../../../assets/vehicles/hatchback.svg';
import sedan from '../../../assets/vehicles/sedan.svg';
import suv from '../../../assets/vehicles/suv.svg';
import van from '../../../assets/vehicles/van.svg';

// react-native-svg reads a gradient offset without its leading zero, such as ".5", as 0.
const DRAWINGS = { coupe, estate, hatchback, sedan, suv, van };
const TEMPLATE_PAINT_COLOR = '#2f5fa8';

export const DRAWING_ASPECT_RATIO = 400 / 156;

export type DrawingName = keyof typeof DRAWINGS;

/** idPrefix keeps the gradient ids of several drawings on one screen distinct. */
export function buildDrawingSvg(name: DrawingName, paintColor: string, idPrefix: string): string {
  return DRAWINGS[name]
    .replaceAll(TEMPLATE_PAINT_COLOR, paintColor)
    .replace(/ id="|url\(#/g, `$&${idPrefix}`);
}
