id: life-events
subtitles:
  en: From birth to old age
  de: Von der Geburt bis ins Alter
  it: Dalla nascita alla vecchiaia
  fr: De la naissance à la vieillesse
words:
  - id: veta
    headword: veta
    pos: noun
    gender: f
    plural: vetas
    pronunciation: ˈvɛtə
    meanings: { en: [life], de: [Leben], it: [vita], fr: [vie] }
    sentence: La veta en nies vitg ei biala e ruasseivla.
    sentenceMeanings:
      en: Life in our village is lovely and quiet.
      de: Das Leben in unserem Dorf ist schön und ruhig.
      it: La vita nel nostro paese è bella e tranquilla.
      fr: La vie dans notre village est belle et tranquille.
  - id: nescher
    headword: nescher
    pos: verb
    pronunciation: ˈneʃər
    auxiliary: esser
    forms:
      present: [neschel, neschas, nescha, naschin, naschis, neschan]
      imperfect: [naschevel, naschevas, nascheva, naschevan, naschevas, naschevan]
      conditional: [naschess, naschesses, naschess, naschessen, naschesses, naschessen]
      subjunctive: [neschi, neschies, neschi, naschîen, naschîes, neschien]
      participle: [naschiu, naschius, naschida, naschi, naschidas]
      imperative: [null, null]
      gerund: naschend
    meanings: { en: [to be born], de: [geboren werden], it: [nascere], fr: [naître] }
    sentence: Nossa feglia ei naschida ier a Glion.
    sentenceForm: naschida
    sentenceMeanings:
      en: Our daughter was born yesterday in Ilanz.
      de: Unsere Tochter wurde gestern in Ilanz geboren.
      it: Nostra figlia è nata ieri a Ilanz.
      fr: Notre fille est née hier à Ilanz.
    irregularNote:
      en: "The stem vowel changes when unstressed: *el nescha*, but *el ei naschius*, *ella ei naschida*."
      de: "Der Stammvokal wechselt, wenn er unbetont ist: *el nescha*, aber *el ei naschius*, *ella ei naschida*."
      it: "La vocale della radice cambia quando è atona: *el nescha*, ma *el ei naschius*, *ella ei naschida*."
      fr: "La voyelle du radical change hors de l'accent : *el nescha*, mais *el ei naschius*, *ella ei naschida*."
  - id: pop
    headword: pop
    pos: noun
    gender: m
    plural: pops
    pronunciation: pɔp
    forms:
      feminine: poppa
      femininePlural: poppas
    meanings: { en: [baby], de: [Baby, Säugling], it: [bebè, neonato], fr: [bébé] }
    sentence: Il pop ha treis meins e beiba mo latg.
    sentenceMeanings:
      en: The baby is three months old and only drinks milk.
      de: Das Baby ist drei Monate alt und trinkt nur Milch.
      it: Il bebè ha tre mesi e beve solo latte.
      fr: Le bébé a trois mois et ne boit que du lait.
  - id: crescher
    headword: crescher
    pos: verb
    pronunciation: ˈkreʃər
    auxiliary: esser
    forms:
      present: [creschel, creschas, crescha, carschin, carschis, creschan]
      imperfect: [carschevel, carschevas, carscheva, carschevan, carschevas, carschevan]
      conditional: [carschess, carschesses, carschess, carschessen, carschesses, carschessen]
      subjunctive: [creschi, creschies, creschi, carschîen, carschîes, creschien]
      participle: [carschiu, carschius, carschida, carschi, carschidas]
      imperative: [crescha, carschi]
      gerund: carschend
    meanings: { en: [to grow, to increase], de: [wachsen, zunehmen], it: [crescere], fr: [grandir, pousser, augmenter] }
    sentence: Tes affons creschan, els ein gia aschi gronds!
    sentenceForm: creschan
    sentenceMeanings:
      en: Your children are growing, they are so big already!
      de: Deine Kinder wachsen, sie sind schon so gross!
      it: I tuoi bambini crescono, sono già così grandi!
      fr: Tes enfants grandissent, ils sont déjà si grands !
    irregularNote:
      en: "The stem changes when unstressed: *el crescha*, but *nus carschin*, *el ei carschius*."
      de: "Der Stamm ändert sich, wenn er unbetont ist: *el crescha*, aber *nus carschin*, *el ei carschius*."
      it: "La radice cambia quando è atona: *el crescha*, ma *nus carschin*, *el ei carschius*."
      fr: "Le radical change hors de l'accent : *el crescha*, mais *nus carschin*, *el ei carschius*."
    phrases:
      - rm: crescher si
        meanings:
          en: to grow up
          de: aufwachsen
          it: diventare grande
          fr: grandir, passer son enfance
  - id: carezar
    headword: carezar
    pos: verb
    pronunciation: kərəˈtsar
    auxiliary: haver
    forms:
      present: [carezel, carezas, careza, carezein, carezeis, carezan]
      imperfect: [carezavel, carezavas, carezava, carezavan, carezavas, carezavan]
      conditional: [carezass, carezasses, carezass, carezassen, carezasses, carezassen]
      subjunctive: [carezi, carezies, carezi, carezeien, carezeies, carezien]
      participle: [carezau, carezaus, carezada, carezai, carezadas]
      imperative: [careza, carezei]
      gerund: carezond
    meanings: { en: [to love], de: [lieben], it: [amare], fr: [aimer] }
    sentence: Suenter tschunconta onns careza el aunc adina sia dunna.
    sentenceForm: careza
    sentenceMeanings:
      en: After fifty years he still loves his wife.
      de: Nach fünfzig Jahren liebt er seine Frau noch immer.
      it: Dopo cinquant'anni ama ancora sua moglie.
      fr: Après cinquante ans, il aime toujours sa femme.
    evidence:
      forms: The news list has careza 88 times and no carezescha. The corpus uses the verb with a direct object, so the auxiliary is haver.
  - id: per-pair
    headword: pèr
    pos: noun
    gender: m
    plural: pèrs
    pronunciation: pɛr
    meanings: { en: [couple, pair], de: [Paar], it: [coppia, paio], fr: [couple, paire] }
    sentence: Anna e Martin ein in bi pèr.
    sentenceMeanings:
      en: Anna and Martin are a lovely couple.
      de: Anna und Martin sind ein schönes Paar.
      it: Anna e Martin sono una bella coppia.
      fr: Anna et Martin forment un beau couple.
    phrases:
      - rm: in pèr dis
        meanings:
          en: a few days
          de: ein paar Tage
          it: un paio di giorni
          fr: quelques jours
  - id: maridar
    headword: maridar
    pos: verb
    pronunciation: məriˈdar
    auxiliary: haver
    forms:
      present: [maridel, maridas, marida, maridein, marideis, maridan]
      imperfect: [maridavel, maridavas, maridava, maridavan, maridavas, maridavan]
      conditional: [maridass, maridasses, maridass, maridassen, maridasses, maridassen]
      subjunctive: [maridi, maridies, maridi, marideien, marideies, maridien]
      participle: [maridau, maridaus, maridada, maridai, maridadas]
      imperative: [marida, maridei]
      gerund: maridond
    meanings: { en: [to marry], de: [heiraten], it: [sposare, sposarsi], fr: [épouser, se marier] }
    sentence: Uonn marida mia sora in um da Vella.
    sentenceForm: marida
    sentenceMeanings:
      en: This year my sister is marrying a man from Vella.
      de: Dieses Jahr heiratet meine Schwester einen Mann aus Vella.
      it: Quest'anno mia sorella sposa un uomo di Vella.
      fr: Cette année, ma sœur épouse un homme de Vella.
    phrases:
      - rm: in pèr maridau
        meanings:
          en: a married couple
          de: ein Ehepaar
          it: una coppia sposata
          fr: un couple marié
    evidence:
      forms: The corpus has haver for the event (ha maridau) and esser for the state of being married (ei maridaus).
  - id: nozzas
    headword: nozzas
    pos: noun
    gender: f
    pluralOnly: true
    pronunciation: ˈnɔtsəs
    meanings: { en: [wedding], de: [Hochzeit], it: [nozze, matrimonio], fr: [mariage, noces] }
    sentence: Sara marida, e tut ils parents vegnan allas nozzas.
    sentenceMeanings:
      en: Sara is getting married, and all the relatives are coming to the wedding.
      de: Sara heiratet, und alle Verwandten kommen zur Hochzeit.
      it: Sara si sposa, e tutti i parenti vengono alle nozze.
      fr: Sara se marie, et toute la famille vient au mariage.
    phrases:
      - rm: nozzas d'aur
        meanings:
          en: golden wedding
          de: goldene Hochzeit
          it: nozze d'oro
          fr: noces d'or
  - id: natalezi
    headword: natalezi
    pos: noun
    gender: m
    plural: natalezis
    pronunciation: nətəˈletsi
    meanings: { en: [birthday], de: [Geburtstag], it: [compleanno], fr: [anniversaire] }
    sentence: "Oz ha la tatta natalezi: ella ha otgonta onns."
    sentenceMeanings:
      en: "It's Grandmother's birthday today: she is eighty."
      de: "Heute hat die Grossmutter Geburtstag: Sie ist achtzig."
      it: "Oggi è il compleanno della nonna: ha ottant'anni."
      fr: "Aujourd'hui, c'est l'anniversaire de grand-mère : elle a quatre-vingts ans."
    evidence:
      gender: No article shows it in the corpus. The learner's dictionary lists natalezi in its masculine entry for birthday, beside anniversari.
  - id: regal
    headword: regal
    pos: noun
    gender: m
    plural: regals
    pronunciation: rəˈɡal
    meanings: { en: [present, gift], de: [Geschenk], it: [regalo], fr: [cadeau] }
    sentence: Cheu ei in pign regal per tiu natalezi.
    sentenceMeanings:
      en: Here is a little present for your birthday.
      de: Hier ist ein kleines Geschenk zu deinem Geburtstag.
      it: Ecco un piccolo regalo per il tuo compleanno.
      fr: Voici un petit cadeau pour ton anniversaire.
  - id: dar
    headword: dar
    pos: verb
    pronunciation: dar
    auxiliary: haver
    forms:
      present: [dun, das, dat, dein, deis, dattan]
      imperfect: [devel, devas, deva, devan, devas, devan]
      conditional: [dess, desses, dess, dessen, desses, dessen]
      subjunctive: [detti, detties, detti, deien, deies, dettien]
      participle: [dau, daus, dada, dai, dadas]
      imperative: [dai, dei]
      gerund: dend
      variant: [dundel]
    meanings: { en: [to give], de: [geben], it: [dare], fr: [donner] }
    sentence: La madretscha dat in regal a Linus.
    sentenceForm: dat
    sentenceMeanings:
      en: Linus's godmother gives him a present.
      de: Die Patin gibt Linus ein Geschenk.
      it: La madrina dà un regalo a Linus.
      fr: La marraine donne un cadeau à Linus.
    irregularNote:
      en: "Irregular: *jeu dun*, *ti das*, *el dat*, *nus dein*, *vus deis*, *els dattan*."
      de: "Unregelmässig: *jeu dun*, *ti das*, *el dat*, *nus dein*, *vus deis*, *els dattan*."
      it: "Irregolare: *jeu dun*, *ti das*, *el dat*, *nus dein*, *vus deis*, *els dattan*."
      fr: "Irrégulier : *jeu dun*, *ti das*, *el dat*, *nus dein*, *vus deis*, *els dattan*."
    phrases:
      - rm: ei dat
        meanings:
          en: there is, there are
          de: es gibt
          it: c'è, ci sono
          fr: il y a
  - id: viseta
    headword: viseta
    pos: noun
    gender: f
    plural: visetas
    pronunciation: viˈzɛtə
    meanings: { en: [visit], de: [Besuch], it: [visita], fr: [visite] }
    sentence: Dumengia fagein nus ina viseta alla tatta.
    sentenceMeanings:
      en: On Sunday we are paying Grandmother a visit.
      de: Am Sonntag machen wir einen Besuch bei der Grossmutter.
      it: Domenica facciamo una visita alla nonna.
      fr: Dimanche, nous rendons visite à grand-mère.
    phrases:
      - rm: esser sin viseta
        meanings:
          en: to be visiting
          de: zu Besuch sein
          it: essere in visita
          fr: être en visite
      - rm: haver viseta
        meanings:
          en: to have visitors
          de: Besuch haben
          it: avere visite
          fr: avoir de la visite
  - id: persul
    headword: persul
    pos: adjective
    pronunciation: pərˈsul
    forms:
      feminine: persula
      masculinePlural: persuls
      femininePlural: persulas
      predicative: persuls
    meanings: { en: [alone], de: [allein], it: [solo, da solo], fr: [seul] }
    hint:
      en: without company
      de: ohne Gesellschaft
      it: senza compagnia
      fr: sans compagnie
    sentence: Vivas ti persula ni cun tia famiglia?
    sentenceForm: persula
    sentenceMeanings:
      en: Do you live alone or with your family?
      de: Lebst du allein oder mit deiner Familie?
      it: Vivi da sola o con la tua famiglia?
      fr: Vis-tu seule ou avec ta famille ?
  - id: vegliadetgna
    headword: vegliadetgna
    pos: noun
    gender: f
    plural: vegliadetgnas
    pronunciation: vəʎəˈdetɕnə
    meanings: { en: [age], de: [Alter], it: [età], fr: [âge] }
    sentence: Per sia vegliadetgna ei il tat aunc fetg ferms.
    sentenceMeanings:
      en: Grandfather is still very strong for his age.
      de: Für sein Alter ist der Grossvater noch sehr kräftig.
      it: Per la sua età il nonno è ancora molto forte.
      fr: Pour son âge, grand-père est encore très fort.
  - id: murir
    headword: murir
    pos: verb
    pronunciation: muˈrir
    auxiliary: esser
    forms:
      present: [mierel, mieras, miera, murin, muris, mieran]
      imperfect: [murevel, murevas, mureva, murevan, murevas, murevan]
      conditional: [muress, muresses, muress, muressen, muresses, muressen]
      subjunctive: [mieri, mieries, mieri, murîen, murîes, mierien]
      participle: [miert, morts, morta, morts, mortas]
      imperative: [miera, muri]
      gerund: murend
    meanings: { en: [to die], de: [sterben], it: [morire], fr: [mourir] }
    sentence: Miu padrin viva buca pli, el ei morts uonn.
    sentenceForm: morts
    sentenceMeanings:
      en: My godfather is no longer alive; he died this year.
      de: Mein Pate lebt nicht mehr, er ist dieses Jahr gestorben.
      it: Il mio padrino non c'è più, è morto quest'anno.
      fr: Mon parrain n'est plus en vie, il est mort cette année.
    irregularNote:
      en: "The stem changes when stressed: *el miera*, but *nus murin*. The participle is *miert*: *el ei morts*, *ella ei morta*."
      de: "Der Stamm ändert sich, wenn er betont ist: *el miera*, aber *nus murin*. Das Partizip lautet *miert*: *el ei morts*, *ella ei morta*."
      it: "La radice cambia quando è accentata: *el miera*, ma *nus murin*. Il participio è *miert*: *el ei morts*, *ella ei morta*."
      fr: "Le radical change sous l'accent : *el miera*, mais *nus murin*. Le participe est *miert* : *el ei morts*, *ella ei morta*."
  - id: tier
    headword: tier
    pos: preposition
    pronunciation: tiər
    forms:
      fused:
        tiel: [tier, il]
        tiels: [tier, ils]
    meanings: { en: [at, to, animal], de: [bei, zu, Tier], it: [da, presso, animale], fr: [chez, auprès de, animal] }
    hint:
      en: at or to someone's place
      de: bei oder zu jemandem
      it: a casa di qualcuno
      fr: au domicile de quelqu'un
    sentence: La mesjamna ein ils affons tier la tatta.
    sentenceMeanings:
      en: On Wednesdays the children are at Grandmother's.
      de: Am Mittwoch sind die Kinder bei der Grossmutter.
      it: Il mercoledì i bambini sono dalla nonna.
      fr: Le mercredi, les enfants sont chez grand-mère.
  - id: puspei
    headword: puspei
    pos: adverb
    pronunciation: puʃˈpɛj
    meanings: { en: [again], de: [wieder], it: [di nuovo], fr: [de nouveau] }
    sentence: Engraziel per la viseta! Cura vegns ti puspei?
    sentenceMeanings:
      en: Thanks for the visit! When are you coming again?
      de: Danke für den Besuch! Wann kommst du wieder?
      it: Grazie della visita! Quando vieni di nuovo?
      fr: Merci de ta visite ! Quand reviens-tu ?
    phrases:
      - rm: adina puspei
        meanings:
          en: again and again
          de: immer wieder
          it: ripetutamente
          fr: encore et encore
  - id: sche
    headword: sche
    pos: conjunction
    pronunciation: ʃe
    forms:
      beforeVowel: [sch']
    meanings: { en: [if, whether], de: [wenn, falls, ob], it: [se], fr: [si] }
    hint:
      en: introduces a condition or an indirect question
      de: leitet eine Bedingung oder indirekte Frage ein
      it: introduce una condizione o una domanda indiretta
      fr: introduit une condition ou une question indirecte
    sentence: Sche ti has temps, mein nus tiel tat.
    sentenceMeanings:
      en: If you have time, we'll go to Grandfather's.
      de: Wenn du Zeit hast, gehen wir zum Grossvater.
      it: Se hai tempo, andiamo dal nonno.
      fr: Si tu as le temps, nous allons chez grand-père.
note:
  kind: culture
  titles:
    en: Godparents
    de: Götti und Gotte
    it: Padrino e madrina
    fr: Parrain et marraine
  body:
    en: "In the largely Catholic Surselva, baptism traditionally gives a child two more grown-ups of its own: a *padrin* and a *madretscha*. Parents often choose a brother, a sister or a close friend, and it is an honour to be asked. Godparents usually give presents for birthdays and at Christmas or New Year, and are guests at the first communion. Many children simply call them *padrin* and *madretscha*."
    de: "In der mehrheitlich katholischen Surselva bekommt ein Kind mit der Taufe traditionell zwei weitere Bezugspersonen: einen *padrin* und eine *madretscha*. Die Eltern wählen oft Geschwister oder enge Freunde, und gefragt zu werden ist eine Ehre. Götti und Gotte machen meist zum Geburtstag und zu Weihnachten oder Neujahr Geschenke und sind bei der Erstkommunion dabei. Viele Kinder nennen sie einfach *padrin* und *madretscha*."
    it: "Nella Surselva, in gran parte cattolica, con il battesimo un bambino riceve per tradizione altri due adulti di riferimento: un *padrin* e una *madretscha*. I genitori scelgono spesso fratelli, sorelle o amici stretti, ed essere scelti è un onore. Di solito padrino e madrina fanno regali per il compleanno e a Natale o a Capodanno, e sono invitati alla prima comunione. Molti bambini li chiamano semplicemente *padrin* e *madretscha*."
    fr: "Dans la Surselva, en majorité catholique, le baptême donne traditionnellement à l'enfant deux adultes de plus sur qui compter : un *padrin* et une *madretscha*. Les parents choisissent souvent un frère, une sœur ou un ami proche, et c'est un honneur. Parrain et marraine offrent en général un cadeau pour l'anniversaire et à Noël ou au Nouvel An, et assistent à la première communion. Beaucoup d'enfants les appellent simplement *padrin* et *madretscha*."
  examples:
    - rm: Engraziel per il bi regal, madretscha!
      meanings:
        en: Thank you for the lovely present, Godmother!
        de: Danke für das schöne Geschenk, Gotte!
        it: Grazie del bel regalo, madrina!
        fr: Merci pour le beau cadeau, marraine !
    - rm: Oz sun jeu sin viseta tier miu padrin.
      meanings:
        en: Today I am visiting my godfather.
        de: Heute bin ich bei meinem Götti zu Besuch.
        it: Oggi sono in visita dal mio padrino.
        fr: Aujourd'hui, je suis en visite chez mon parrain.
