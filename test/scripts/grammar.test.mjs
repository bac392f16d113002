import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createGrammarChecker } from '../../scripts/content/grammar/createGrammarChecker.mjs';

function createNoun(headword, gender, plural) {
  return { headword, pos: 'noun', gender, plural };
}

function createAdjective(headword, predicative, feminine) {
  const forms = {
    predicative,
    feminine,
    masculinePlural: predicative,
    femininePlural: `${feminine}s`,
    beforeVowel: feminine.replace(/a$/, "'"),
  };
  return { headword, pos: 'adjective', forms };
}

function createVerb(headword, present, participle) {
  return {
    headword,
    pos: 'verb',
    forms: {
      present: present.split(' '),
      imperative: [present.split(' ')[2]],
      participle: participle?.split(' '),
    },
  };
}

const WORDS = [
  createNoun('casa', 'f', 'casas'),
  createNoun('tgaun', 'm', 'tgauns'),
  createNoun('affon', 'm', 'affons'),
  createNoun('ura', 'f', 'uras'),
  createNoun('meins', 'm', 'meins'),
  createNoun('sera', 'f', 'seras'),
  createNoun('lavur', 'f', 'lavurs'),
  createNoun('iert', 'm', 'orts'),
  { ...createNoun('romontsch', 'm'), forms: { feminine: 'romontscha' } },
  { headword: 'geniturs', pos: 'noun', gender: 'm', pluralOnly: true },
  createAdjective('grond', 'gronds', 'gronda'),
  createAdjective('alv', 'alvs', 'alva'),
  createAdjective('bi', 'bials', 'biala'),
  createVerb('gidar', 'gidel gidas gida gidein gideis gidan', 'gidau gidaus gidada gidai gidadas'),
  createVerb('ir', 'mon vas va mein meis van', 'iu ius ida i idas'),
  createVerb(
    'vegnir',
    'vegnel vegns vegn vegnin vegnis vegnan',
    'vegniu vegnius vegnida vegni vegnidas',
  ),
  createVerb('stuer', 'stoi stos sto stuein stueis ston'),
  createVerb('lavar', 'lavel lavas lava lavein laveis lavan'),
  createVerb('selavar', 'selavel selavas selava selavein selaveis selavan'),
];
const NAMES = { female: ['Anna'], male: ['Gion'], family: [], place: ['Glion'] };

// Each case is [statement, incorrect sentence, correct sentence].
const CASES_BY_RULE = {
  'determiner-agreement': [
    ['an article agrees in gender', 'Cheu ei il casa.', 'Cheu ei la casa.'],
    ['an article agrees in number', 'Jeu lavel il tgauns.', 'Jeu lavel ils tgauns.'],
    ['the elided article is feminine', "Jeu gidel l'affon.", 'Jeu gidel igl affon.'],
    ['an indefinite article agrees', 'Jeu hai ina tgaun.', 'Jeu hai in tgaun.'],
    [
      'an article agrees across an adjective',
      'Jeu hai in gronda casa.',
      'Jeu hai ina gronda casa.',
    ],
    ['a demonstrative agrees', 'Jeu lavel quella tgaun.', 'Jeu lavel quei tgaun.'],
    ['a possessive agrees', 'Jeu lavel mia tgaun.', 'Jeu lavel miu tgaun.'],
    ['a plural-only noun is plural', 'Jeu gidel miu geniturs.', 'Jeu gidel mes geniturs.'],
    ['a fused preposition agrees', 'igl iert dil casa', 'igl iert dalla casa'],
    ['an elided adjective is feminine', "Jeu hai in bial'ura.", "Jeu hai ina bial'ura."],
    ['locative el agrees', 'Nus mein el casa.', 'Nus mein ella casa.'],
  ],
  'numeral-agreement': [
    ['dus and duas agree in gender', 'Jeu hai dus casas.', 'Jeu hai duas casas.'],
    ['a numeral takes the plural', 'Jeu hai treis tgaun.', 'Jeu hai treis tgauns.'],
  ],
  'adjective-agreement': [
    ['an adjective before its noun agrees', 'ina grond casa', 'ina gronda casa'],
    ['an adjective after its noun agrees', 'Jeu hai ina casa alv.', 'Jeu hai ina casa alva.'],
    ['a language name agrees as an adjective', 'in affon romontscha', 'in affon romontsch'],
    ['an attributive adjective has no -s', 'Quei ei in tgaun alvs.', 'Quei ei in tgaun alv.'],
  ],
  'article-form': [
    ['il becomes igl before a vowel', 'il affon', 'igl affon'],
    ['igl does not precede a consonant', 'igl tgaun', 'il tgaun'],
    ['la is elided before a vowel', 'la ura', "l'ura"],
    ['ina is not elided before a consonant', "in'casa", 'ina casa'],
  ],
  'article-before-possessive': [['a possessive takes no article', 'il miu tgaun', 'miu tgaun']],
  'demonstrative-form': [['quei precedes a masculine noun', 'cun quel tgaun', 'cun quei tgaun']],
  'tut-before-article': [['tut is uninflected', 'tuts ils affons', 'tut ils affons']],
  'subject-verb-agreement': [
    ['a verb agrees with its pronoun', 'Nus gidan bugen.', 'Nus gidein bugen.'],
    ['a verb agrees with an inverted pronoun', 'Oz gida jeu.', 'Oz gidel jeu.'],
    ['a verb agrees with a noun subject', 'Ils affons gida.', 'Ils affons gidan.'],
    ['a verb agrees with a name', 'Anna gidan.', 'Anna e Gion gidan.'],
    ['jeu does not take the bare stem', 'Jeu lavur bugen.', 'Jeu gidel bugen.'],
    ['a subject pronoun takes a finite verb', 'Jeu gidar bugen.', 'Jeu gidel bugen.'],
  ],
  'inverted-verb': [
    ['ei becomes eis before el', 'Oz ei el cheu.', 'Oz eis el cheu.'],
    ['a verb adds -n before ins', 'Cheu sto ins gidar.', 'Cheu ston ins gidar.'],
  ],
  'impersonal-subject': [
    ['the subject of ei is igl', 'Ei ei bi.', 'Igl ei bi.'],
    ['the impersonal subject is ei, not i', 'I va bein.', 'Ei va bein.'],
  ],
  future: [['vegnir takes a before an infinitive', 'Jeu vegnel gidar.', 'Jeu vegnel a gidar.']],
  'predicative-agreement': [
    ['a masculine subject takes -s', 'El ei grond.', 'El ei gronds.'],
    [
      'agreement passes adverbs',
      'Il tgaun alv ei buca fetg bi.',
      'Il tgaun alv ei buca fetg bials.',
    ],
    ['an inverted subject takes -s', 'Oz ei Gion iu a Glion.', 'Oz ei Gion ius a Glion.'],
    ['agreement passes a modal verb', 'El sto esser grond.', 'El sto esser gronds.'],
    ['quei takes no -s', 'Quei ei bials.', 'Quei ei bi.'],
    ['a feminine subject takes the feminine', 'Anna ei gronds.', 'Anna ei gronda.'],
    ['a participle has its plural in -ai', 'Els ein gidaus.', 'Els ein gidai.'],
  ],
  'perfect-auxiliary': [
    ['ir takes esser', 'El ha iu a Glion.', 'El ei ius a Glion.'],
    ['haver takes the plain participle', 'Ella ha gidada.', 'Ella ha gidau.'],
  ],
  'fused-preposition': [
    ['da fuses with the article', 'igl iert da la casa', 'igl iert dalla casa'],
    ['a fuses with the article', 'a ils affons', 'als affons'],
    ['dal is not Sursilvan', 'la casa dal tgaun', 'la casa dil tgaun'],
  ],
  linking: [
    ['e becomes ed before a vowel', 'casa e iert', 'casa ed iert'],
    ['ad does not precede a consonant', 'Jeu mon ad casa.', 'Jeu mon a casa.'],
    ['da becomes dad before a vowel', 'la casa da el', 'la casa dad el'],
    ['a becomes ad before a listed name', 'Jeu gidel a Anna.', 'Jeu gidel ad Anna.'],
    ['no word is elided before a consonant', "ina bial'casa", 'ina biala casa'],
    ['che is elided before a pronoun', 'Igl ei bi che el gida.', "Igl ei bi ch'el gida."],
  ],
  negation: [
    ['buca follows the verb', 'Jeu buca gidel.', 'Jeu gidel buca.'],
    ['negation has no na', 'Jeu na gidel buca.', 'Na, jeu gidel buca.'],
  ],
  'separate-reflexive': [['se- is joined to the verb', 'El se lava.', 'El selava.']],
  'object-pronoun-position': [['an object follows the verb', 'El mei gida.', 'El gida mei.']],
  'pronoun-case': [
    ['a takes the dative', 'El gida a mei.', 'El gida a mi.'],
    ['other prepositions take the object form', 'El va cun mi.', 'El va cun mei.'],
  ],
  'verb-second': [
    ['a pronoun is inverted after an adverb', 'Oz jeu mon a Glion.', 'Oz mon jeu a Glion.'],
    ['a noun is inverted after an adverb', 'Oz ils affons gidan.', 'Oz gidan ils affons.'],
    ['a noun is inverted after a phrase', 'La sera Gion gida.', 'La sera gida Gion.'],
    [
      'a pronoun is inverted after a clause',
      'Cura che Gion va, jeu gidel.',
      'Cura che Gion va, gidel jeu.',
    ],
    ['a pronoun is inverted after a question word', 'Nua ti vas?', 'Nua vas ti?'],
    ['an adverb of frequency follows the verb', 'Jeu mai gidel.', 'Jeu gidel mai.'],
    ['a pronoun is inverted after a phrase', 'A Glion nus gidein.', 'A Glion gidein nus.'],
  ],
};

function listRules(sentence, options) {
  const checkGrammar = createGrammarChecker({
    words: WORDS,
    names: NAMES,
    reference: {},
    ...options,
  });
  return checkGrammar(sentence).map(({ rule }) => rule);
}

function createNounReference(lemma, gender) {
  return { nouns: new Map([[lemma, [{ lemma, gender, gender_evidence: 'articles' }]]]) };
}

for (const [rule, cases] of Object.entries(CASES_BY_RULE)) {
  describe(rule, () => {
    for (const [statement, incorrectSentence, correctSentence] of cases) {
      test(statement, () => {
        assert.deepEqual(listRules(incorrectSentence), [rule]);
        assert.deepEqual(listRules(correctSentence), []);
      });
    }
  });
}

test('a fault has the offending text and the expected form', () => {
  const checkGrammar = createGrammarChecker({ words: WORDS, names: NAMES, reference: {} });
  assert.deepEqual(checkGrammar('Jeu gidel. Ti lavas mia tgaun.'), [
    {
      rule: 'determiner-agreement',
      text: 'mia tgaun',
      cause: '"tgaun" is masculine singular: expected "miu"',
    },
  ]);
});

test('agreement does not cross punctuation', () => {
  assert.deepEqual(listRules('il, casa / jeu, gidan'), []);
});

test('text without words has no faults', () => {
  assert.deepEqual(listRules(' … '), []);
});

test('the reference supplies the gender of a noun outside the course', () => {
  const reference = createNounReference('punt', 'f');
  assert.deepEqual(listRules('il punt', { reference }), ['determiner-agreement']);
});

test('the gender of a course word outranks the reference', () => {
  const reference = createNounReference('casa', 'm');
  assert.deepEqual(listRules('il casa da Trun', { reference }), ['determiner-agreement']);
});

const ACCEPTED_SENTENCES = {
  'ina may stay whole before a vowel': 'ina ura',
  'la may stay whole before i': 'la idea',
  'meins after an hour means minus': 'Igl ei las nov meins in quart.',
  'davos before a noun phrase is a preposition': 'Quella davos la casa?',
  'vegn after a negation can be the numeral': 'Aunc buca vegn.',
  'an amount after the verb is not the subject': 'La sera va treis uras.',
  'a negative command starts with buca': 'Buca gida!',
  'quei before an amount can be the subject': 'Oz va quei treis uras.',
};

for (const [statement, sentence] of Object.entries(ACCEPTED_SENTENCES)) {
  test(statement, () => {
    assert.deepEqual(listRules(sentence), []);
  });
}

test('an inverted noun subject is checked only in a text of course words', () => {
  assert.deepEqual(listRules('Oz van igl affon.'), ['subject-verb-agreement']);
  assert.deepEqual(listRules('Oz van igl affon a spass.'), []);
});

test('the reference supplies the number of an irregular plural', () => {
  const row = { lemma: 'iev', plural: 'ovs', gender: 'm', gender_evidence: 'articles' };
  const reference = { nouns: new Map([['iev', [row]]]) };
  assert.deepEqual(listRules('in ovs', { reference }), ['determiner-agreement']);
});

test('a text of course words is judged without the reference', () => {
  const reference = createNounReference('alva', 'm');
  assert.deepEqual(listRules('in alva', { reference }), ['determiner-agreement']);
});
