// `random` is a function that returns a number in [0, 1), like Math.random.

export function pickOne(items, random) {
  return items[Math.floor(random() * items.length)];
}

export function shuffleItems(items, random) {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const otherIndex = Math.floor(random() * (index + 1));
    [shuffled[index], shuffled[otherIndex]] = [shuffled[otherIndex], shuffled[index]];
  }
  return shuffled;
}
