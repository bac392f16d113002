import packedOutline from '../../assets/course/packed/outline.json';
import { createOutline } from './createOutline';

export const outline = createOutline(JSON.parse(packedOutline.value));
