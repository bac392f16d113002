import { getActionFromState, StackActions } from '@react-navigation/native';

export const WITHOUT_ANIMATION = { animation: 'none', gestureEnabled: false };

// The back gesture stays within the page margin, clear of a card's swipe to the right.
const EDGE_GESTURE_ONLY = { gestureResponseDistance: 16 };

// Each lesson and dialogue has one screen in the stack, so no link replaces a running session.
const getId = ({ params }) => params.id;

// `getComponent` keeps a page's module out of the launch; see preloadPages.js.
export const SCREENS = {
  Home: {
    path: '',
    getComponent: () => require('../pages/home/HomePage').default,
    options: WITHOUT_ANIMATION,
  },
  Route: {
    path: 'route',
    getComponent: () => require('../pages/route/RoutePage').default,
    options: WITHOUT_ANIMATION,
  },
  Dictionary: {
    path: 'dictionary',
    getComponent: () => require('../pages/dictionary/DictionaryPage').default,
    options: WITHOUT_ANIMATION,
  },
  Language: {
    path: 'language',
    getComponent: () => require('../pages/language/LanguagePage').default,
    options: WITHOUT_ANIMATION,
  },
  Chapter: {
    path: 'chapter/:id',
    getComponent: () => require('../pages/route/ChapterPage').default,
  },
  Lesson: {
    path: 'lesson/:id',
    getComponent: () => require('../pages/lesson/LessonPage').default,
    getId,
  },
  Dialogues: {
    path: 'dialogues',
    getComponent: () => require('../pages/dialogues/DialogueListPage').default,
  },
  Dialogue: {
    path: 'dialogue/:id',
    getComponent: () => require('../pages/dialogues/DialoguePage').default,
    getId,
  },
  Flashcards: {
    path: 'flashcards',
    getComponent: () => require('../pages/flashcards/FlashcardsPage').default,
    options: EDGE_GESTURE_ONLY,
  },
  Practice: {
    path: 'practice',
    getComponent: () => require('../pages/practice/PracticePage').default,
  },
  Word: { path: 'word/:id', getComponent: () => require('../pages/dictionary/WordPage').default },
  Reader: { path: 'reader', getComponent: () => require('../pages/dictionary/ReaderPage').default },
  Sounds: {
    path: 'language/sounds',
    getComponent: () => require('../pages/language/SoundsPage').default,
  },
  Grammar: {
    path: 'language/grammar',
    getComponent: () => require('../pages/language/GrammarIndexPage').default,
  },
  Note: { path: 'note/:id', getComponent: () => require('../pages/language/NotePage').default },
  Idioms: {
    path: 'language/idioms',
    getComponent: () => require('../pages/language/IdiomsPage').default,
  },
  Roots: {
    path: 'language/roots',
    getComponent: () => require('../pages/language/RootsPage').default,
  },
  Timeline: {
    path: 'language/timeline',
    getComponent: () => require('../pages/language/TimelinePage').default,
  },
  Archive: {
    path: 'language/archive',
    getComponent: () => require('../pages/language/ArchivePage').default,
  },
  Badges: { path: 'badges', getComponent: () => require('../pages/badges/BadgesPage').default },
  Progress: {
    path: 'progress',
    getComponent: () => require('../pages/progress/ProgressPage').default,
  },
  Paywall: { path: 'paywall', getComponent: () => require('../pages/paywall/PaywallPage').default },
  Settings: {
    path: 'settings',
    getComponent: () => require('../pages/settings/SettingsPage').default,
  },
  MailSettings: {
    path: 'settings/mail',
    getComponent: () => require('../pages/settings/MailSettingsPage').default,
  },
  Outbox: {
    path: 'settings/outbox',
    getComponent: () => require('../pages/settings/OutboxPage').default,
  },
  About: {
    path: 'settings/about',
    getComponent: () => require('../pages/settings/AboutPage').default,
  },
  NotFound: { path: '*', getComponent: () => require('../pages/errors/NotFoundPage').default },
};

export const LINKING = {
  prefixes: ['senda://'],
  // Home is the root, so its link returns there, through any leave guard, and never stacks a copy.
  getActionFromState: (state, config) =>
    state.routes.at(-1).name === 'Home'
      ? StackActions.popTo('Home')
      : getActionFromState(state, config),
  config: {
    initialRouteName: 'Home',
    screens: {
      ...Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path])),
      FirstRun: 'welcome',
    },
  },
};
