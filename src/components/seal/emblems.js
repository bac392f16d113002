/** The emblem of each badge: an SVG path, stroked, in a 24 by 24 box. */
export const EMBLEMS = {
  // Boot
  'lessons-1': 'M6 3h7v8l6 3q2 1 2 4v2H5v-6zM5 17h16M10.5 6.5H13M10.5 9.5H13',
  // Signpost
  'lessons-10': 'M12 2v2M12 9v2M12 16v6M6 4h12l3 2.5L18 9H6zM18 11H6l-3 2.5L6 16h12zM8 22h8',
  // Compass
  'lessons-25': 'M12 2a10 10 0 1 0 .01 0zM16.5 7.5 14 14l-6.5 2.5L10 10zM10 10l4 4',
  // Rucksack
  'lessons-50':
    'M9 5V4q0-2 3-2t3 2v1M6 9q0-4 4-4h4q4 0 4 4v12H6zM6 11h12M9 15h6v6H9zM6 14H3v5h3M18 14h3v5h-3',
  // Village church
  valley: 'M2 22h20M5 22V10l3-8 3 8v12M5 10h6M11 13h7l3 4H11M20 17v5M8 13v2M15 22v-2',
  // Mountain hut
  hut: 'M1.5 13 12 5l10.5 8M4 11.5V21h16v-9.5M10 21v-6h4v6M17 8.5V4h2v6M12 10.5v1',
  // Peak with a flag
  summit: 'M2 21 12 8l10 13zM12 8V1.5l5 1.75L12 5M8 13.5l2 2 2-2 2 2 2-2',
  // One speech bubble
  'dialogues-1': 'M5 4h14q2 0 2 2v9q0 2-2 2h-8l-5 4v-4H5q-2 0-2-2V6q0-2 2-2zM7 9h10M7 12.5h6',
  // Two speech bubbles
  'dialogues-12': 'M2 3h13v9H8l-4 3v-3H2zM18 9h4v9h-2v3l-4-3h-6v-3',
  // Bell
  'dialogues-24': 'M12 2v2M4 18q3-3 3-9 0-5 5-5t5 5q0 6 3 9zM10 20.5q2 2.5 4 0M7 13h10',
  // Quill
  'words-100': 'M3 21 15 9M7 17Q6 5 21 3q0 13-14 14zM11 13h6',
  // Open book
  'words-500': 'M12 6Q8 3 2 4v14q6-1 10 2 4-3 10-2V4q-6-1-10 2v14M5 9q2 0 4 1M15 10q2-1 4-1',
  // Bookshelf
  'words-1000': 'M2 21h20M3 21V6h5v15M8 21V3h5v18M14 7l4-1 3.5 14-4 1zM3 10h5M8 7h5M8 17h5',
  // Sunrise
  'days-7': 'M2 17h20M6 21h12M7 17a5 5 0 0 1 10 0M12 4v4M4 8l3 3M20 8l-3 3',
  // Moon and star
  'days-30': 'M10 3a9.5 9.5 0 1 0 11 12A8.5 8.5 0 0 1 10 3zM18 4v5M15.5 6.5h5',
  // Fir
  'days-100': 'M12 2 7.5 8H10l-4.5 5.5H9L4 19h16l-5-5.5h3.5L14 8h2.5zM12 19v3.5',
  // Key
  'mastered-1': 'M7.5 3a4.5 4.5 0 1 0 .01 0zM11 11l10 10M15.5 15.5 13 18M19 19l-2.5 2.5',
  // Rock crystal
  'mastered-50': 'M12 2l4 5-1.5 14h-5L8 7zM12 2v19M8.5 13 3 10v5l6 6M15.5 13l5.5-3v5l-6 6',
  // Edelweiss
  'mastered-200':
    'M12 9.5a2.5 2.5 0 1 0 .01 0zM12 1.5q3 3 2 7 3-3 7-1.75Q20 11 16 12q4 1 5 5.25-4 1.25-7-1.75 1 4-2 7-3-3-2-7-3 3-7 1.75Q4 13 8 12 4 11 3 6.75 7 5.5 10 8.5q-1-4 2-7z',
  // Crown
  'xp-10000': 'M4 17 2 6l6 5 4-8 4 8 6-5-2 11zM4 21h16',
};
