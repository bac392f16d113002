import packedFragments from '../../assets/course/packed/fragments.json';
import { decodeText, FRAGMENT_SEPARATOR } from './packing';

const fragments = packedFragments.value.split(FRAGMENT_SEPARATOR);

export function unpackValue(encodedText) {
  return JSON.parse(decodeText(encodedText, fragments));
}

/**
 * Returns `getRecord(id)` over a packed table. It calls `unpackRecord(encodedText, index)` on a
 * record's first use. An unknown `id` yields undefined.
 */
export function createRecordReader({ ids, records }, unpackRecord = unpackValue) {
  const indexById = new Map(ids.map((id, index) => [id, index]));
  const cache = new Array(ids.length);

  return (id) => {
    const index = indexById.get(id);
    return index === undefined ? undefined : (cache[index] ??= unpackRecord(records[index], index));
  };
}
