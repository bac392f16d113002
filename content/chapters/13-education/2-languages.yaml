id: languages
subtitles:
  en: Learning languages
  de: Sprachen lernen
  it: Imparare le lingue
  fr: Apprendre les langues
words:
  - id: lungatg
    headword: lungatg
    pos: noun
    gender: m
    plural: lungatgs
    pronunciation: luŋˈɡatɕ
    meanings: { en: [language], de: [Sprache], it: [lingua, linguaggio], fr: [langue, langage] }
    hint:
      en: what you speak, not the part of the mouth
      de: was man spricht
      it: quella che si parla, non l'organo
      fr: celle qu'on parle, pas l'organe
    sentence: Tgei lungatg discurrevas ti cun tia tatta?
    sentenceMeanings:
      en: What language did you use to speak with your grandmother?
      de: Welche Sprache sprachst du mit deiner Grossmutter?
      it: Che lingua parlavi con tua nonna?
      fr: Quelle langue parlais-tu avec ta grand-mère ?
    phrases:
      - rm: lungatg jester
        meanings:
          en: foreign language
          de: Fremdsprache
          it: lingua straniera
          fr: langue étrangère
  - id: sursilvan
    headword: sursilvan
    pos: adjective
    pronunciation: sursilˈvan
    forms:
      feminine: sursilvana
      masculinePlural: sursilvans
      femininePlural: sursilvanas
      predicative: sursilvans
    meanings: { en: [Sursilvan, of the Surselva], de: [surselvisch, aus der Surselva], it: [sursilvano, della Surselva], fr: [sursilvan, de la Surselva] }
    sentence: A Trun discuoran ins romontsch sursilvan.
    sentenceMeanings:
      en: In Trun people speak Sursilvan Romansh.
      de: In Trun spricht man surselvisches Romanisch.
      it: A Trun si parla il romancio sursilvano.
      fr: À Trun, on parle le romanche sursilvan.
  - id: franzos
    headword: franzos
    pos: noun
    gender: m
    plural: franzos
    pronunciation: frənˈtsɔs
    forms:
      feminine: franzosa
      femininePlural: franzosas
    meanings: { en: [French], de: [Französisch], it: [francese], fr: [français] }
    sentence: A Genevra ha Laura empriu franzos.
    sentenceMeanings:
      en: Laura learnt French in Geneva.
      de: In Genf hat Laura Französisch gelernt.
      it: A Ginevra Laura ha imparato il francese.
      fr: Laura a appris le français à Genève.
  - id: talian
    headword: talian
    pos: noun
    gender: m
    plural: talians
    pronunciation: təˈljan
    forms:
      feminine: taliana
      femininePlural: talianas
    meanings: { en: [Italian], de: [Italienisch], it: [italiano], fr: [italien] }
    sentence: Da tschella vart dil Lucmagn discuora la glieud talian.
    sentenceMeanings:
      en: On the other side of the Lukmanier, people speak Italian.
      de: Auf der anderen Seite des Lukmaniers sprechen die Leute Italienisch.
      it: Dall'altra parte del Lucomagno la gente parla italiano.
      fr: De l'autre côté du Lukmanier, les gens parlent italien.
  - id: engles
    headword: engles
    pos: noun
    gender: m
    plural: engles
    pronunciation: əŋˈɡles
    forms:
      feminine: englesa
      femininePlural: englesas
    meanings: { en: [English], de: [Englisch], it: [inglese], fr: [anglais] }
    sentence: Nos parents ord l'America capevan mo engles.
    sentenceMeanings:
      en: Our relatives from America only understood English.
      de: Unsere Verwandten aus Amerika verstanden nur Englisch.
      it: I nostri parenti d'America capivano solo l'inglese.
      fr: Notre famille d'Amérique ne comprenait que l'anglais.
  - id: idiom
    headword: idiom
    pos: noun
    gender: m
    plural: idioms
    pronunciation: iˈdjɔm
    meanings: { en: [regional variety, idiom], de: [Idiom, regionale Sprachform], it: [idioma, varietà regionale], fr: [idiome, variété régionale] }
    sentence: Il romontsch ha tschun idioms.
    sentenceForm: idioms
    sentenceMeanings:
      en: Romansh has five regional varieties.
      de: Das Romanische hat fünf Idiome.
      it: Il romancio ha cinque idiomi.
      fr: Le romanche compte cinq idiomes.
  - id: vocabulari
    headword: vocabulari
    pos: noun
    gender: m
    plural: vocabularis
    pronunciation: vɔkəbuˈlari
    meanings: { en: [dictionary, vocabulary], de: [Wörterbuch, Wortschatz], it: [dizionario, vocabolario], fr: [dictionnaire, vocabulaire] }
    sentence: Jeu anflel buca quei plaid el vocabulari.
    sentenceMeanings:
      en: I can't find this word in the dictionary.
      de: Ich finde dieses Wort nicht im Wörterbuch.
      it: Non trovo questa parola nel dizionario.
      fr: Je ne trouve pas ce mot dans le dictionnaire.
  - id: grammatica
    headword: grammatica
    pos: noun
    gender: f
    plural: grammaticas
    pronunciation: ɡrəˈmatikə
    meanings: { en: [grammar], de: [Grammatik], it: [grammatica], fr: [grammaire] }
    sentence: Ils plaids sai jeu, mo la grammatica ei greva.
    sentenceMeanings:
      en: I know the words, but the grammar is difficult.
      de: Die Wörter kann ich, aber die Grammatik ist schwer.
      it: Le parole le so, ma la grammatica è difficile.
      fr: Je connais les mots, mais la grammaire est difficile.
  - id: construcziun
    headword: construcziun
    pos: noun
    gender: f
    plural: construcziuns
    pronunciation: kɔnʃtrukˈtsjun
    meanings: { en: [sentence, construction], de: [Satz, Bau, Konstruktion], it: [frase, costruzione], fr: [phrase, construction] }
    sentence: Fagei ina construcziun cun quels treis plaids!
    sentenceMeanings:
      en: Make a sentence with these three words!
      de: Bildet einen Satz mit diesen drei Wörtern!
      it: Fate una frase con queste tre parole!
      fr: Faites une phrase avec ces trois mots !
  - id: bustab
    headword: bustab
    pos: noun
    gender: m
    plural: bustabs
    pronunciation: buʃˈtap
    meanings: { en: [letter], de: [Buchstabe], it: [lettera], fr: [lettre] }
    hint:
      en: of the alphabet
      de: im Alphabet
      it: dell'alfabeto
      fr: de l'alphabet
    sentence: Miu num ha mo quater bustabs.
    sentenceForm: bustabs
    sentenceMeanings:
      en: My name has only four letters.
      de: Mein Name hat nur vier Buchstaben.
      it: Il mio nome ha solo quattro lettere.
      fr: Mon nom n'a que quatre lettres.
    phrases:
      - rm: bustab grond
        meanings:
          en: capital letter
          de: Grossbuchstabe
          it: lettera maiuscola
          fr: majuscule
  - id: text
    headword: text
    pos: noun
    gender: m
    plural: texts
    pronunciation: tekst
    meanings: { en: [text], de: [Text], it: [testo], fr: [texte] }
    sentence: Legia igl entir text aunc inaga!
    sentenceMeanings:
      en: Read the whole text once more!
      de: Lies den ganzen Text noch einmal!
      it: Leggi tutto il testo ancora una volta!
      fr: Lis tout le texte encore une fois !
  - id: pagina
    headword: pagina
    pos: noun
    gender: f
    plural: paginas
    pronunciation: ˈpadʑinə
    meanings: { en: [page], de: [Seite], it: [pagina], fr: [page] }
    hint:
      en: in a book
      de: in einem Buch
      it: in un libro
      fr: dans un livre
    sentence: La davosa pagina da miu cudisch maunca!
    sentenceMeanings:
      en: The last page of my book is missing!
      de: Die letzte Seite meines Buches fehlt!
      it: Manca l'ultima pagina del mio libro!
      fr: Il manque la dernière page de mon livre !
  - id: lingia
    headword: lingia
    pos: noun
    gender: f
    plural: lingias
    pronunciation: ˈlindʑə
    meanings: { en: [line], de: [Linie], it: [linea, riga], fr: [ligne] }
    sentence: Scriva tiu num sin l'emprema lingia.
    sentenceMeanings:
      en: Write your name on the first line.
      de: Schreib deinen Namen auf die erste Linie.
      it: Scrivi il tuo nome sulla prima riga.
      fr: Écris ton nom sur la première ligne.
    phrases:
      - rm: en emprema lingia
        meanings:
          en: first and foremost
          de: in erster Linie
          it: in primo luogo
          fr: en premier lieu
  - id: translatar
    headword: translatar
    pos: verb
    pronunciation: trənsləˈtar
    auxiliary: haver
    forms:
      present: [translateschel, translateschas, translatescha, translatein, translateis, translateschan]
      imperfect: [translatavel, translatavas, translatava, translatavan, translatavas, translatavan]
      conditional: [translatass, translatasses, translatass, translatassen, translatasses, translatassen]
      subjunctive: [translateschi, translateschies, translateschi, translateien, translateies, translateschien]
      participle: [translatau, translataus, translatada, translatai, translatadas]
      imperative: [translatescha, translatei]
      gerund: translatond
    meanings: { en: [to translate], de: [übersetzen], it: [tradurre], fr: [traduire] }
    sentence: Sas ti translatar quella brev per romontsch?
    sentenceMeanings:
      en: Can you translate this letter into Romansh?
      de: Kannst du diesen Brief ins Romanische übersetzen?
      it: Puoi tradurre questa lettera in romancio?
      fr: Peux-tu traduire cette lettre en romanche ?
  - id: repeter
    headword: repeter
    pos: verb
    pronunciation: rəˈpetər
    auxiliary: haver
    forms:
      present: [repetel, repetas, repeta, repetin, repetis, repetan]
      imperfect: [repetevel, repetevas, repeteva, repetevan, repetevas, repetevan]
      conditional: [repetess, repetesses, repetess, repetessen, repetesses, repetessen]
      subjunctive: [repeti, repeties, repeti, repetîen, repetîes, repetien]
      participle: [repetiu, repetius, repetida, repeti, repetidas]
      imperative: [repeta, repeti]
      gerund: repetend
    meanings: { en: [to repeat], de: [wiederholen], it: [ripetere], fr: [répéter] }
    sentence: Jeu hai buca capiu, saveis Vus repeter la damonda?
    sentenceMeanings:
      en: I didn't understand, can you repeat the question?
      de: Ich habe nicht verstanden, können Sie die Frage wiederholen?
      it: Non ho capito, può ripetere la domanda?
      fr: Je n'ai pas compris, pouvez-vous répéter la question ?
  - id: muntar
    headword: muntar
    pos: verb
    pronunciation: munˈtar
    auxiliary: haver
    forms:
      present: [muntel, muntas, munta, muntein, munteis, muntan]
      imperfect: [muntavel, muntavas, muntava, muntavan, muntavas, muntavan]
      conditional: [muntass, muntasses, muntass, muntassen, muntasses, muntassen]
      subjunctive: [munti, munties, munti, munteien, munteies, muntien]
      participle: [muntau, null, null, null, null]
      imperative: [null, null]
      gerund: muntond
    meanings: { en: [to mean, to amount to], de: [bedeuten, sich belaufen], it: [significare, ammontare], fr: [signifier, se monter] }
    hint:
      en: said of a word or sign, not of a person
      de: von einem Wort oder Zeichen gesagt
      it: detto di una parola o di un segno
      fr: se dit d'un mot ou d'un signe
    sentence: Tgei munta quei plaid per tudestg?
    sentenceForm: munta
    sentenceMeanings:
      en: What does this word mean in German?
      de: Was bedeutet dieses Wort auf Deutsch?
      it: Che cosa significa questa parola in tedesco?
      fr: Que signifie ce mot en allemand ?
  - id: exempel
    headword: exempel
    pos: noun
    gender: m
    plural: exempels
    pronunciation: əˈksɛmpəl
    meanings: { en: [example], de: [Beispiel], it: [esempio], fr: [exemple] }
    sentence: Cun in exempel capeschel jeu quei meglier.
    sentenceMeanings:
      en: I understand it better with an example.
      de: Mit einem Beispiel verstehe ich das besser.
      it: Con un esempio lo capisco meglio.
      fr: Avec un exemple, je comprends mieux.
    phrases:
      - rm: per exempel
        meanings:
          en: for example
          de: zum Beispiel
          it: per esempio
          fr: par exemple
  - id: senn
    headword: senn
    pos: noun
    gender: m
    plural: senns
    pronunciation: sɛn
    meanings: { en: [sense, meaning], de: [Sinn, Bedeutung], it: [senso, significato], fr: [sens, signification] }
    sentence: Jeu capevel ils plaids, mo buca lur senn profund.
    sentenceMeanings:
      en: I understood the words, but not their deeper meaning.
      de: Ich verstand die Wörter, aber nicht ihren tieferen Sinn.
      it: Capivo le parole, ma non il loro senso profondo.
      fr: Je comprenais les mots, mais pas leur sens profond.
    phrases:
      - rm: haver el senn
        meanings:
          en: to intend
          de: vorhaben
          it: avere intenzione
          fr: avoir l'intention
note:
  kind: culture
  titles:
    en: School in Romansh
    de: Schule auf Romanisch
    it: A scuola in romancio
    fr: L'école en romanche
  body:
    en: In the Romansh-speaking villages of the Surselva, kindergarten and primary school are run in Romansh. Children learn to read, write and do sums in Sursilvan, including those who speak German or Portuguese at home. German becomes a subject in the third year, and English in the fifth. At secondary school most lessons are in German, so pupils leave school fluent in both Romansh and German.
    de: In den romanischen Dörfern der Surselva werden Kindergarten und Primarschule auf Romanisch geführt. Die Kinder lernen auf Surselvisch lesen, schreiben und rechnen, auch jene, die zu Hause Deutsch oder Portugiesisch sprechen. In der dritten Klasse kommt Deutsch als Fach dazu, in der fünften Englisch. In der Oberstufe wird vorwiegend auf Deutsch unterrichtet, sodass die Jugendlichen die Schule zweisprachig verlassen.
    it: Nei villaggi romanci della Surselva la scuola dell'infanzia e la scuola elementare sono in romancio. I bambini imparano a leggere, scrivere e far di conto in sursilvano, anche quelli che a casa parlano tedesco o portoghese. In terza si aggiunge il tedesco come materia, in quinta l'inglese. Alle medie le lezioni sono per lo più in tedesco, così i ragazzi finiscono la scuola bilingui.
    fr: "Dans les villages romanches de la Surselva, l'école enfantine et l'école primaire se font en romanche. Les enfants apprennent à lire, à écrire et à calculer en sursilvan, même ceux qui parlent allemand ou portugais à la maison. L'allemand s'ajoute en troisième année primaire, l'anglais en cinquième. Au secondaire, la plupart des cours sont en allemand : les élèves quittent donc l'école bilingues."
  examples:
    - rm: Nos affons van en ina scola romontscha.
      meanings:
        en: Our children go to a Romansh school.
        de: Unsere Kinder gehen in eine romanische Schule.
        it: I nostri figli vanno in una scuola romancia.
        fr: Nos enfants vont dans une école romanche.
    - rm: Ella tiarza classa emprendan els tudestg.
      meanings:
        en: In the third year they learn German.
        de: In der dritten Klasse lernen sie Deutsch.
        it: In terza imparano il tedesco.
        fr: En troisième année, ils apprennent l'allemand.
