const SWIPE_DISTANCE = 80;

export const SWIPE_ICONS = {
  again: 'arrow-back',
  hard: 'arrow-down',
  good: 'arrow-forward',
  easy: 'arrow-up',
};

/** Returns the grade of a pan gesture, or null while it is shorter than SWIPE_DISTANCE. */
export function getSwipeGrade({ translationX, translationY }) {
  if (Math.max(Math.abs(translationX), Math.abs(translationY)) < SWIPE_DISTANCE) {
    return null;
  }
  if (Math.abs(translationX) >= Math.abs(translationY)) {
    return translationX < 0 ? 'again' : 'good';
  }
  return translationY < 0 ? 'easy' : 'hard';
}
