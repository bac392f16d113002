/** Returns whether `settings` give access to `content`: a lesson, a dialogue or a chapter. */
export function canOpen(content, settings) {
  return !content.premium || settings.premium;
}
