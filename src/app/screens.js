import { getActionFromState, StackActions } from '@react-navigation/native';

import BadgesPage from '../pages/badges/BadgesPage';
import DialogueListPage from '../pages/dialogues/DialogueListPage';
import DialoguePage from '../pages/dialogues/DialoguePage';
import DictionaryPage from '../pages/dictionary/DictionaryPage';
import ReaderPage from '../pages/dictionary/ReaderPage';
import WordPage from '../pages/dictionary/WordPage';
import NotFoundPage from '../pages/errors/NotFoundPage';
import FlashcardsPage from '../pages/flashcards/FlashcardsPage';
import HomePage from '../pages/home/HomePage';
import ArchivePage from '../pages/language/ArchivePage';
import GrammarIndexPage from '../pages/language/GrammarIndexPage';
import IdiomsPage from '../pages/language/IdiomsPage';
import LanguagePage from '../pages/language/LanguagePage';
import NotePage from '../pages/language/NotePage';
import RootsPage from '../pages/language/RootsPage';
import SoundsPage from '../pages/language/SoundsPage';
import TimelinePage from '../pages/language/TimelinePage';
import LessonPage from '../pages/lesson/LessonPage';
import PaywallPage from '../pages/paywall/PaywallPage';
import PracticePage from '../pages/practice/PracticePage';
import ProgressPage from '../pages/progress/ProgressPage';
import ChapterPage from '../pages/route/ChapterPage';
import RoutePage from '../pages/route/RoutePage';
import AboutPage from '../pages/settings/AboutPage';
import MailSettingsPage from '../pages/settings/MailSettingsPage';
import OutboxPage from '../pages/settings/OutboxPage';
import SettingsPage from '../pages/settings/SettingsPage';

export const WITHOUT_ANIMATION = { animation: 'none', gestureEnabled: false };

// The back gesture stays within the page margin, clear of a card's swipe to the right.
const EDGE_GESTURE_ONLY = { gestureResponseDistance: 16 };

// Each lesson and dialogue has one screen in the stack, so no link replaces a running session.
const getId = ({ params }) => params.id;

// Metro inlines the imports above, so a page's module is evaluated when the page first opens.
export const SCREENS = {
  Home: { path: '', getComponent: () => HomePage, options: WITHOUT_ANIMATION },
  Route: { path: 'route', getComponent: () => RoutePage, options: WITHOUT_ANIMATION },
  Dictionary: {
    path: 'dictionary',
    getComponent: () => DictionaryPage,
    options: WITHOUT_ANIMATION,
  },
  Language: { path: 'language', getComponent: () => LanguagePage, options: WITHOUT_ANIMATION },
  Chapter: { path: 'chapter/:id', getComponent: () => ChapterPage },
  Lesson: { path: 'lesson/:id', getComponent: () => LessonPage, getId },
  Dialogues: { path: 'dialogues', getComponent: () => DialogueListPage },
  Dialogue: { path: 'dialogue/:id', getComponent: () => DialoguePage, getId },
  Flashcards: {
    path: 'flashcards',
    getComponent: () => FlashcardsPage,
    options: EDGE_GESTURE_ONLY,
  },
  Practice: { path: 'practice', getComponent: () => PracticePage },
  Word: { path: 'word/:id', getComponent: () => WordPage },
  Reader: { path: 'reader', getComponent: () => ReaderPage },
  Sounds: { path: 'language/sounds', getComponent: () => SoundsPage },
  Grammar: { path: 'language/grammar', getComponent: () => GrammarIndexPage },
  Note: { path: 'note/:id', getComponent: () => NotePage },
  Idioms: { path: 'language/idioms', getComponent: () => IdiomsPage },
  Roots: { path: 'language/roots', getComponent: () => RootsPage },
  Timeline: { path: 'language/timeline', getComponent: () => TimelinePage },
  Archive: { path: 'language/archive', getComponent: () => ArchivePage },
  Badges: { path: 'badges', getComponent: () => BadgesPage },
  Progress: { path: 'progress', getComponent: () => ProgressPage },
  Paywall: { path: 'paywall', getComponent: () => PaywallPage },
  Settings: { path: 'settings', getComponent: () => SettingsPage },
  MailSettings: { path: 'settings/mail', getComponent: () => MailSettingsPage },
  Outbox: { path: 'settings/outbox', getComponent: () => OutboxPage },
  About: { path: 'settings/about', getComponent: () => AboutPage },
  NotFound: { path: '*', getComponent: () => NotFoundPage },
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
