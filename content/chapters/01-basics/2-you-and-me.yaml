id: you-and-me
subtitles:
  en: You and me
  de: Du und ich
  it: Tu e io
  fr: Toi et moi
words:
  - id: jeu
    headword: jeu
    pos: pronoun
    pronunciation: jɛw
    forms:
      object: mei
      dative: mi
    meanings: { en: [I], de: [ich], it: [io], fr: [je, moi] }
    sentence: Tgau, jeu sun Flurina!
    sentenceMeanings:
      en: Hi, I'm Flurina!
      de: Hallo, ich bin Flurina!
      it: Ciao, io sono Flurina!
      fr: Salut, je suis Flurina !
    phrases:
      - rm: per mei
        meanings:
          en: for me
          de: für mich
          it: per me
          fr: pour moi
      - rm: a mi
        meanings:
          en: to me
          de: mir
          it: a me
          fr: à moi
  - id: ti
    headword: ti
    pos: pronoun
    pronunciation: ti
    forms:
      object: tei
    meanings: { en: [you], de: [du], it: [tu], fr: [tu, toi] }
    hint:
      en: one person you know well
      de: eine vertraute Person
      it: una persona con cui si è in confidenza
      fr: une personne que l'on connaît bien
    sentence: Jeu sun Curdin. E ti?
    sentenceMeanings:
      en: I'm Curdin. And you?
      de: Ich bin Curdin. Und du?
      it: Io sono Curdin. E tu?
      fr: Je suis Curdin. Et toi ?
    phrases:
      - rm: per tei
        meanings:
          en: for you
          de: für dich
          it: per te
          fr: pour toi
  - id: el
    headword: el
    pos: pronoun
    pronunciation: el
    meanings: { en: [he, him, it], de: [er, ihn], it: [lui, egli, esso], fr: [il, lui] }
    hint:
      en: "a man, a boy or a masculine noun"
      de: "ein Mann, ein Junge oder ein männliches Nomen"
      it: "un uomo, un ragazzo o un nome maschile"
      fr: "un homme, un garçon ou un nom masculin"
    sentence: Gion? El ei da Trun.
    sentenceMeanings:
      en: Gion? He's from Trun.
      de: Gion? Er ist aus Trun.
      it: Gion? Lui è di Trun.
      fr: Gion ? Il est de Trun.
  - id: ella
    headword: ella
    pos: pronoun
    pronunciation: ˈelə
    meanings: { en: [she, her, it], de: [sie], it: [lei, essa], fr: [elle] }
    hint:
      en: "a woman, a girl or a feminine noun"
      de: "eine Frau, ein Mädchen oder ein weibliches Nomen"
      it: "una donna, una ragazza o un nome femminile"
      fr: "une femme, une fille ou un nom féminin"
    sentence: E Barla? Ella ei da Vrin.
    sentenceMeanings:
      en: And Barla? She's from Vrin.
      de: Und Barla? Sie ist aus Vrin.
      it: E Barla? Lei è di Vrin.
      fr: Et Barla ? Elle est de Vrin.
  - id: nus
    headword: nus
    pos: pronoun
    pronunciation: nus
    meanings: { en: [we, us], de: [wir, uns], it: [noi], fr: [nous] }
    sentence: Toni ed jeu, nus essan amitgs.
    sentenceMeanings:
      en: Toni and I, we're friends.
      de: Toni und ich, wir sind Freunde.
      it: Io e Toni, noi siamo amici.
      fr: Toni et moi, nous sommes amis.
  - id: vus
    headword: vus
    pos: pronoun
    pronunciation: vus
    meanings: { en: [you], de: [ihr, Sie], it: [voi, Lei], fr: [vous] }
    hint:
      en: several people, or one person politely
      de: mehrere Personen oder höfliche Anrede
      it: più persone, o forma di cortesia
      fr: plusieurs personnes, ou forme de politesse
    sentence: Anna e Reto, essas vus cheu?
    sentenceMeanings:
      en: Anna and Reto, are you here?
      de: Anna und Reto, seid ihr hier?
      it: Anna e Reto, voi siete qui?
      fr: Anna et Reto, vous êtes là ?
  - id: els
    headword: els
    pos: pronoun
    pronunciation: els
    meanings: { en: [they, them], de: [sie], it: [loro, essi], fr: [ils, eux] }
    hint:
      en: men or a mixed group
      de: Männer oder eine gemischte Gruppe
      it: uomini o un gruppo misto
      fr: des hommes ou un groupe mixte
    sentence: Placi e Rita? Els ein da Sedrun.
    sentenceMeanings:
      en: Placi and Rita? They're from Sedrun.
      de: Placi und Rita? Sie sind aus Sedrun.
      it: Placi e Rita? Loro sono di Sedrun.
      fr: Placi et Rita ? Ils sont de Sedrun.
  - id: ellas
    headword: ellas
    pos: pronoun
    pronunciation: ˈeləs
    meanings: { en: [they, them], de: [sie], it: [loro, esse], fr: [elles] }
    hint:
      en: several women or girls
      de: mehrere Frauen oder Mädchen
      it: più donne o ragazze
      fr: plusieurs femmes ou filles
    sentence: Nina e Sara? Ellas ein bunas amitgas.
    sentenceMeanings:
      en: Nina and Sara? They're good friends.
      de: Nina und Sara? Sie sind gute Freundinnen.
      it: Nina e Sara? Loro sono buone amiche.
      fr: Nina et Sara ? Elles sont de bonnes amies.
  - id: esser
    headword: esser
    pos: verb
    pronunciation: ˈɛsər
    auxiliary: esser
    forms:
      present: [sun, eis, ei, essan, essas, ein]
      imperfect: [erel, eras, era, eran, eras, eran]
      conditional: [fuss, fusses, fuss, fussen, fusses, fussen]
      subjunctive: [seigi, seigies, seigi, seigien, seigies, seigien]
      participle: [stau, staus, stada, stai, stadas]
      imperative: [seigies, seigies]
      gerund: essend
      inverted: [eis, eisi]
      variant: [sundel, fuvel, fuvas, fuva, fuvan]
    meanings: { en: [to be], de: [sein], it: [essere], fr: [être] }
    sentence: Jeu sun cuntenta dad esser cheu.
    sentenceMeanings:
      en: I'm happy to be here.
      de: Ich bin froh, hier zu sein.
      it: Sono contenta di essere qui.
      fr: Je suis contente d'être ici.
    irregularNote:
      en: Irregular throughout. Start with *jeu sun*, *ti eis*, *el ei*. You will also hear *jeu sundel*.
      de: Ganz unregelmässig. Lerne zuerst *jeu sun*, *ti eis*, *el ei*. Du hörst auch *jeu sundel*.
      it: Del tutto irregolare. Comincia da *jeu sun*, *ti eis*, *el ei*. Sentirai anche *jeu sundel*.
      fr: Entièrement irrégulier. Commencez par *jeu sun*, *ti eis*, *el ei*. Vous entendrez aussi *jeu sundel*.
  - id: e
    headword: e
    pos: conjunction
    pronunciation: e
    forms:
      beforeVowel: [ed]
    meanings: { en: [and], de: [und], it: [e], fr: [et] }
    sentence: Gieri e Martin ein vischins.
    sentenceMeanings:
      en: Gieri and Martin are neighbours.
      de: Gieri und Martin sind Nachbarn.
      it: Gieri e Martin sono vicini di casa.
      fr: Gieri et Martin sont voisins.
    phrases:
      - rm: ti ed jeu
        meanings:
          en: you and I
          de: du und ich
          it: tu e io
          fr: toi et moi
  - id: era
    headword: era
    pos: adverb
    pronunciation: ˈerə
    meanings: { en: [also, too], de: [auch], it: [anche], fr: [aussi] }
    sentence: Ti eis da Glion? Jeu era!
    sentenceMeanings:
      en: You're from Ilanz? Me too!
      de: Du bist aus Ilanz? Ich auch!
      it: Sei di Ilanz? Anch'io!
      fr: Tu es d'Ilanz ? Moi aussi !
    phrases:
      - rm: jeu era
        meanings:
          en: me too
          de: ich auch
          it: anch'io
          fr: moi aussi
  - id: cheu
    headword: cheu
    pos: adverb
    pronunciation: kɛw
    meanings: { en: [here], de: [hier, da], it: [qui, qua], fr: [ici] }
    sentence: Tgau, Mengia! Nus essan cheu!
    sentenceMeanings:
      en: Hi, Mengia! We're here!
      de: Hallo, Mengia! Wir sind hier!
      it: Ciao, Mengia! Siamo qui!
      fr: Salut, Mengia ! Nous sommes ici !
  - id: da
    headword: da
    pos: preposition
    pronunciation: da
    forms:
      beforeVowel: [dad, d']
      fused:
        dil: [da, il]
        digl: [da, igl]
        dalla: [da, la]
        dall': [da, l']
        dils: [da, ils]
        dallas: [da, las]
    meanings: { en: [of, from, by], de: [von, aus], it: [di, da], fr: [de, par] }
    sentence: Signur Huonder ei da Mustér.
    sentenceMeanings:
      en: Mr Huonder is from Disentis.
      de: Herr Huonder ist aus Disentis.
      it: Il signor Huonder è di Disentis.
      fr: Monsieur Huonder est de Disentis.
    phrases:
      - rm: dallas sis
        meanings:
          en: at six o'clock
          de: um sechs Uhr
          it: alle sei
          fr: à six heures
  - id: vischin
    headword: vischin
    pos: noun
    gender: m
    plural: vischins
    pronunciation: viˈʒin
    forms:
      feminine: vischina
      femininePlural: vischinas
    meanings: { en: [neighbour], de: [Nachbar], it: [vicino di casa], fr: [voisin] }
    sentence: Bien di, jeu sun il vischin da Maria.
    sentenceMeanings:
      en: Hello, I'm Maria's neighbour.
      de: Guten Tag, ich bin Marias Nachbar.
      it: Buongiorno, sono il vicino di casa di Maria.
      fr: Bonjour, je suis le voisin de Maria.
  - id: amitg
    headword: amitg
    pos: noun
    gender: m
    plural: amitgs
    pronunciation: əˈmitɕ
    forms:
      feminine: amitga
      femininePlural: amitgas
    meanings: { en: [friend, boyfriend], de: [Freund], it: [amico, fidanzato], fr: [ami, petit ami] }
    sentence: Engraziel, Duri! Ti eis in bien amitg.
    sentenceMeanings:
      en: Thank you, Duri! You're a good friend.
      de: Danke, Duri! Du bist ein guter Freund.
      it: Grazie, Duri! Sei un buon amico.
      fr: Merci, Duri ! Tu es un bon ami.
  - id: niev
    headword: niev
    pos: adjective
    pronunciation: niəf
    forms:
      feminine: nova
      masculinePlural: novs
      femininePlural: novas
      predicative: novs
    meanings: { en: [new], de: [neu], it: [nuovo], fr: [nouveau, neuf] }
    sentence: Essas Vus il niev vischin?
    sentenceMeanings:
      en: Are you the new neighbour?
      de: Sind Sie der neue Nachbar?
      it: È Lei il nuovo vicino?
      fr: Êtes-vous le nouveau voisin ?
    irregularNote:
      en: 'The vowel changes in all other forms: *il niev vischin*, but *la nova vischina* and *el ei novs*.'
      de: 'In allen anderen Formen wechselt der Vokal: *il niev vischin*, aber *la nova vischina* und *el ei novs*.'
      it: 'In tutte le altre forme la vocale cambia: *il niev vischin*, ma *la nova vischina* e *el ei novs*.'
      fr: 'La voyelle change à toutes les autres formes : *il niev vischin*, mais *la nova vischina* et *el ei novs*.'
  - id: cuntent
    headword: cuntent
    pos: adjective
    pronunciation: kunˈtɛnt
    forms:
      feminine: cuntenta
      masculinePlural: cuntents
      femininePlural: cuntentas
      predicative: cuntents
      variant: [cuntenza, cuntenzas]
    meanings: { en: [happy, satisfied], de: [zufrieden, froh], it: [contento, soddisfatto], fr: [content, satisfait] }
    hint:
      en: pleased with how things are
      de: wenn alles passt
      it: quando le cose vanno bene
      fr: quand tout va comme on veut
    sentence: Ti eis cheu, ed jeu sun cuntenta!
    sentenceForm: cuntenta
    sentenceMeanings:
      en: You're here, and I'm happy!
      de: Du bist hier, und ich bin froh!
      it: Tu sei qui e io sono contenta!
      fr: Tu es là, et je suis contente !
    irregularNote:
      en: A man says *jeu sun cuntents*. A woman says *cuntenta* or *cuntenza*; both are common.
      de: Ein Mann sagt *jeu sun cuntents*. Eine Frau sagt *cuntenta* oder *cuntenza*; beides ist üblich.
      it: 'Un uomo dice *jeu sun cuntents*. Una donna dice *cuntenta* o *cuntenza*: sono comuni entrambe le forme.'
      fr: 'Un homme dit *jeu sun cuntents*. Une femme dit *cuntenta* ou *cuntenza* : les deux formes sont courantes.'
  - id: staunchel
    headword: staunchel
    pos: adjective
    pronunciation: ˈʃtawŋkəl
    forms:
      feminine: stauncla
      masculinePlural: staunchels
      femininePlural: staunclas
      predicative: staunchels
    meanings: { en: [tired], de: [müde], it: [stanco], fr: [fatigué] }
    sentence: Eis ti staunchels, Linus? Buna notg!
    sentenceForm: staunchels
    sentenceMeanings:
      en: Are you tired, Linus? Good night!
      de: Bist du müde, Linus? Gute Nacht!
      it: Sei stanco, Linus? Buonanotte!
      fr: Tu es fatigué, Linus ? Bonne nuit !
    irregularNote:
      en: A man says *jeu sun staunchels*, a woman *jeu sun stauncla*.
      de: Ein Mann sagt *jeu sun staunchels*, eine Frau *jeu sun stauncla*.
      it: Un uomo dice *jeu sun staunchels*, una donna *jeu sun stauncla*.
      fr: Un homme dit *jeu sun staunchels*, une femme *jeu sun stauncla*.
note:
  kind: grammar
  titles:
    en: 'I am, you are: *esser*'
    de: 'Ich bin, du bist: *esser*'
    it: 'Io sono, tu sei: *esser*'
    fr: 'Je suis, tu es : *esser*'
  body:
    en: |-
      Learn each form of *esser*, “to be”, with its pronoun. *Ti* is one person you know well. *Vus* is several people and, with a capital, the polite “you”; both take *essas*. *Ellas* is for women only, *els* for any other group.

      After *esser*, an adjective ends in *-s* for a man and in *-a* for a woman.
    de: |-
      Lerne jede Form von *esser*, «sein», mit ihrem Pronomen. *Ti* heisst «du». *Vus* heisst «ihr» und grossgeschrieben «Sie»; das Verb lautet beide Male *essas*. *Ellas* steht nur für Frauen, *els* für jede andere Gruppe.

      Anders als im Deutschen hat das Adjektiv nach *esser* eine Endung: *-s* bei einem Mann, *-a* bei einer Frau.
    it: |-
      Impara ogni forma di *esser*, «essere», con il suo pronome: a differenza dell'italiano, di solito lo si esprime. *Ti* è «tu». *Vus* è «voi» e, con la maiuscola, «Lei»; il verbo è sempre *essas*. *Ellas* vale solo per le donne, *els* per ogni altro gruppo.

      Dopo *esser* l'aggettivo termina in *-s* per un uomo e in *-a* per una donna.
    fr: |-
      Apprenez chaque forme du verbe *esser*, « être », avec son pronom. *Ti* correspond à « tu ». Comme « vous », *vus* désigne plusieurs personnes ou, avec une majuscule, une personne que l'on vouvoie. *Els* et *ellas* s'emploient comme « ils » et « elles ».

      Après *esser*, l'adjectif se termine par *-s* pour un homme et par *-a* pour une femme.
  table:
    header:
      - en: Who
        de: Wer
        it: Chi
        fr: Qui
      - esser
    rows:
      - [jeu, sun]
      - [ti, eis]
      - ['el, ella', ei]
      - [nus, essan]
      - ['vus, Vus', essas]
      - ['els, ellas', ein]
  examples:
    - rm: Gion ei cuntents.
      meanings:
        en: Gion is happy.
        de: Gion ist zufrieden.
        it: Gion è contento.
        fr: Gion est content.
    - rm: Anna ei cuntenta.
      meanings:
        en: Anna is happy.
        de: Anna ist zufrieden.
        it: Anna è contenta.
        fr: Anna est contente.
