import packedOutline from '../../assets/course/packed/outline.json';
import { createOutline } from './createOutline';
import { unpackValue } from './records';

export const outline = createOutline(unpackValue(packedOutline.value));
