import de from './de.js';
import en from './en.js';
import fr from './fr.js';
import it from './it.js';

const STRING_TABLES = { en, de, it, fr };

export function getStrings(language) {
  return STRING_TABLES[language];
}
