/** Returns a fault of `rule` that spans `tokens`, given in any order. */
export function createFault(rule, tokens, cause) {
  return {
    rule,
    start: Math.min(...tokens.map((token) => token.start)),
    end: Math.max(...tokens.map((token) => token.end)),
    cause,
  };
}
