import { createFault } from '../faults.mjs';
import { containsPhrase } from '../passages.mjs';

const MAX_EXCEPTION_COUNT = 30;

function matchesFault(exception, fault) {
  return (
    exception.item === fault.itemId &&
    exception.rule === fault.rule &&
    exception.evidence !== '' &&
    Boolean(fault.text) &&
    containsPhrase(fault.text, exception.text)
  );
}

export function removeExceptedFaults(faults, exceptions) {
  return faults.filter((fault) => !exceptions.some((exception) => matchesFault(exception, fault)));
}

function createExceptionFault(content, index, cause) {
  return createFault({ source: content.sources.exceptions }, [index], { rule: 'exception', cause });
}

export function checkExceptionCount(content) {
  const count = content.exceptions.length;
  const cause = `expected at most ${MAX_EXCEPTION_COUNT} exceptions, found ${count}`;
  return count > MAX_EXCEPTION_COUNT
    ? [createExceptionFault(content, MAX_EXCEPTION_COUNT, cause)]
    : [];
}

/** Reports each exception that matches none of `faults`, which must cover the whole course. */
export function checkUnusedExceptions(content, faults) {
  return content.exceptions.flatMap((exception, index) => {
    const cause = `the exception for "${exception.text}" in "${exception.item}" matches no fault`;
    const isUsed = faults.some((fault) => matchesFault(exception, fault));
    return isUsed ? [] : [createExceptionFault(content, index, cause)];
  });
}
