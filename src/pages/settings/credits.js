/** The sources that the course was checked against. `id` selects the description in the strings. */
export const SOURCES = [
  { id: 'dictionary', name: 'Pledari Grond', rights: '© Lia Rumantscha · CC BY 4.0, Apache-2.0' },
  { id: 'spelling', name: 'Hunspell', rights: '© Lia Rumantscha, Pro Svizra Rumantscha · MIT' },
  { id: 'commonVoice', name: 'Common Voice', rights: 'Mozilla Common Voice · CC0' },
  { id: 'translations', name: 'WMT24++ Romansh', rights: 'ZurichNLP · Apache-2.0' },
  { id: 'wiki', name: 'Wikipedia, Wiktionary', rights: 'CC BY-SA 3.0' },
  { id: 'frequency', name: 'Unilex', rights: '© Unicode, Inc. · Unicode License' },
  { id: 'glosses', name: 'MyPledari', rights: 'pledari.ch, Pro Svizra Rumantscha' },
  { id: 'schoolbooks', name: 'Mediomatix', rights: 'ZurichNLP · CC BY-NC 4.0' },
  { id: 'transcriptions', name: 'Annotated Swadesh wordlists', rights: 'M. Saenko · CC BY 4.0' },
  { id: 'stress', name: 'prons-rm-sursilv', rights: 'github.com/brawer' },
];

export const SOFTWARE = [
  { name: 'Charis SIL', rights: '© SIL International · SIL Open Font License 1.1' },
  { name: 'Montserrat', rights: '© The Montserrat Project Authors · SIL Open Font License 1.1' },
  { name: 'React Native, Expo, React Navigation, Zustand, Ionicons', rights: 'MIT' },
  { name: 'Lottie', rights: 'Apache-2.0' },
];
