id: flat
subtitles:
  en: Finding a flat
  de: Auf Wohnungssuche
  it: Cercare casa
  fr: Trouver un appartement
words:
  - id: tschercar
    headword: tschercar
    pos: verb
    pronunciation: tʃərˈkar
    auxiliary: haver
    forms:
      present: [tscherchel, tschercas, tscherca, tscherchein, tschercheis, tschercan]
      imperfect: [tschercavel, tschercavas, tschercava, tschercavan, tschercavas, tschercavan]
      conditional: [tschercass, tschercasses, tschercass, tschercassen, tschercasses, tschercassen]
      subjunctive: [tscherchi, tscherchies, tscherchi, tschercheien, tschercheies, tscherchien]
      participle: [tschercau, tschercaus, tschercada, tschercai, tschercadas]
      imperative: [tscherca, tscherchei]
      gerund: tschercond
    meanings: { en: [to look for], de: [suchen], it: [cercare], fr: [chercher] }
    synonyms: [encurir]
    sentence: Nus tscherchein ina habitaziun cun iert a Glion.
    sentenceForm: tscherchein
    sentenceMeanings:
      en: We are looking for a flat with a garden in Ilanz.
      de: Wir suchen eine Wohnung mit Garten in Ilanz.
      it: Cerchiamo un appartamento con giardino a Ilanz.
      fr: Nous cherchons un appartement avec jardin à Ilanz.
  - id: anflar
    headword: anflar
    pos: verb
    pronunciation: ənˈflar
    auxiliary: haver
    forms:
      present: [anflel, anflas, anfla, anflein, anfleis, anflan]
      imperfect: [anflavel, anflavas, anflava, anflavan, anflavas, anflavan]
      conditional: [anflass, anflasses, anflass, anflassen, anflasses, anflassen]
      subjunctive: [anfli, anflies, anfli, anfleien, anfleies, anflien]
      participle: [anflau, anflaus, anflada, anflai, anfladas]
      imperative: [anfla, anflei]
      gerund: anflond
    meanings: { en: [to find], de: [finden], it: [trovare], fr: [trouver] }
    sentence: Senza uorden anflas ti mai tias caussas!
    sentenceForm: anflas
    sentenceMeanings:
      en: Without some order you'll never find your things!
      de: Ohne Ordnung findest du deine Sachen nie!
      it: Senza ordine non trovi mai le tue cose!
      fr: Sans ordre, tu ne trouves jamais tes affaires !
  - id: affittar
    headword: affittar
    pos: verb
    pronunciation: əfiˈtar
    auxiliary: haver
    forms:
      present: [affitteschel, affitteschas, affittescha, affittein, affitteis, affitteschan]
      imperfect: [affittavel, affittavas, affittava, affittavan, affittavas, affittavan]
      conditional: [affittass, affittasses, affittass, affittassen, affittasses, affittassen]
      subjunctive: [affitteschi, affitteschies, affitteschi, affitteien, affitteies, affitteschien]
      participle: [affittau, affittaus, affittada, affittai, affittadas]
      imperative: [affittescha, affittei]
      gerund: affittond
    meanings: { en: [to rent out, to rent], de: [vermieten, mieten], it: [affittare], fr: [louer] }
    sentence: Nossa vischina affittescha duas combras a Laax.
    sentenceForm: affittescha
    sentenceMeanings:
      en: Our neighbour rents out two rooms in Laax.
      de: Unsere Nachbarin vermietet zwei Zimmer in Laax.
      it: La nostra vicina affitta due camere a Laax.
      fr: Notre voisine loue deux chambres à Laax.
    evidence:
      forms: The news list has affittescha 22 times. The corpus shows no perfect; it uses the verb with a direct object, so the auxiliary is haver.
  - id: tscheins
    headword: tscheins
    pos: noun
    gender: m
    plural: tscheins
    pronunciation: tʃɛjns
    meanings: { en: [rent, interest], de: [Miete, Zins], it: [affitto, interesse], fr: [loyer, intérêt] }
    sentence: La habitaziun ei biala, mo il tscheins ei memia aults.
    sentenceMeanings:
      en: The flat is lovely, but the rent is too high.
      de: Die Wohnung ist schön, aber die Miete ist zu hoch.
      it: L'appartamento è bello, ma l'affitto è troppo alto.
      fr: L'appartement est beau, mais le loyer est trop élevé.
    phrases:
      - rm: prender a tscheins
        meanings:
          en: to rent
          de: mieten
          it: prendere in affitto
          fr: prendre en location
    evidence:
      meaning: The learner's dictionary glosses tscheins as interest, Zins, tscheins-casa as rent and prender a tscheins as to rent.
  - id: clav
    headword: clav
    pos: noun
    gender: f
    plural: clavs
    pronunciation: klaf
    meanings: { en: [key], de: [Schlüssel], it: [chiave], fr: [clé] }
    sentence: Senza clav sai jeu buc arver igl esch.
    sentenceMeanings:
      en: I can't open the door without a key.
      de: Ohne Schlüssel kann ich die Tür nicht öffnen.
      it: Senza chiave non posso aprire la porta.
      fr: Sans clé, je ne peux pas ouvrir la porte.
  - id: arver
    headword: arver
    pos: verb
    pronunciation: ˈarvər
    auxiliary: haver
    forms:
      present: [arvel, arvas, arva, arvin, arvis, arvan]
      imperfect: [arvevel, arvevas, arveva, arvevan, arvevas, arvevan]
      conditional: [arvess, arvesses, arvess, arvessen, arvesses, arvessen]
      subjunctive: [arvi, arvies, arvi, arvîen, arvîes, arvien]
      participle: [aviert, aviarts, aviarta, aviarts, aviartas]
      imperative: [arva, arvi]
      gerund: arvend
    meanings: { en: [to open], de: [öffnen, aufmachen], it: [aprire], fr: [ouvrir] }
    sentence: Arva la finiastra, igl ei memia cauld cheu!
    sentenceForm: arva
    sentenceMeanings:
      en: Open the window, it's too hot in here!
      de: Öffne das Fenster, es ist zu warm hier!
      it: Apri la finestra, fa troppo caldo qui!
      fr: Ouvre la fenêtre, il fait trop chaud ici !
    irregularNote:
      en: "The participle *aviert* also means “open” and changes its vowel: *el ei aviarts*, *ella ei aviarta*."
      de: "Das Partizip *aviert* heisst auch «offen» und wechselt den Vokal: *el ei aviarts*, *ella ei aviarta*."
      it: "Il participio *aviert*, «aperto», cambia vocale: *el ei aviarts*, *ella ei aviarta*."
      fr: "Le participe *aviert*, « ouvert », change de voyelle : *el ei aviarts*, *ella ei aviarta*."
  - id: serrar
    headword: serrar
    pos: verb
    pronunciation: səˈrar
    auxiliary: haver
    forms:
      present: [siarel, siaras, siara, serrein, serreis, siaran]
      imperfect: [serravel, serravas, serrava, serravan, serravas, serravan]
      conditional: [serrass, serrasses, serrass, serrassen, serrasses, serrassen]
      subjunctive: [siari, siaries, siari, serreien, serreies, siarien]
      participle: [serrau, serraus, serrada, serrai, serradas]
      imperative: [siara, serrei]
      gerund: serrond
    meanings: { en: [to close, to shut], de: [schliessen, zumachen], it: [chiudere], fr: [fermer] }
    sentence: La sera siara il tat tut ils eschs.
    sentenceForm: siara
    sentenceMeanings:
      en: In the evening Grandfather closes all the doors.
      de: Am Abend schliesst der Grossvater alle Türen.
      it: La sera il nonno chiude tutte le porte.
      fr: Le soir, grand-père ferme toutes les portes.
    irregularNote:
      en: "The stem changes when stressed: *jeu siarel*, *el siara*, but *nus serrein*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu siarel*, *el siara*, aber *nus serrein*."
      it: "La radice cambia quando è accentata: *jeu siarel*, *el siara*, ma *nus serrein*."
      fr: "Le radical change sous l'accent : *jeu siarel*, *el siara*, mais *nus serrein*."
  - id: entrar
    headword: entrar
    pos: verb
    pronunciation: ənˈtrar
    auxiliary: esser
    forms:
      present: [entrel, entras, entra, entrein, entreis, entran]
      imperfect: [entravel, entravas, entrava, entravan, entravas, entravan]
      conditional: [entrass, entrasses, entrass, entrassen, entrasses, entrassen]
      subjunctive: [entri, entries, entri, entreien, entreies, entrien]
      participle: [entrau, entraus, entrada, entrai, entradas]
      imperative: [entra, entrei]
      gerund: entrond
    meanings: { en: [to enter, to go in, to come in], de: [eintreten, hineingehen, hereinkommen], it: [entrare], fr: [entrer] }
    sentence: Vus saveis entrar, igl esch ei buca serraus.
    sentenceMeanings:
      en: You can come in, the door isn't shut.
      de: Sie können eintreten, die Tür ist nicht geschlossen.
      it: Può entrare, la porta non è chiusa.
      fr: Vous pouvez entrer, la porte n'est pas fermée.
    evidence:
      forms: The corpus has the perfect 7 times, always with esser.
  - id: plaz
    headword: plaz
    pos: noun
    gender: m
    plural: plazs
    pronunciation: plats
    meanings: { en: [space, place, square], de: [Platz], it: [spazio, posto, piazza], fr: [place] }
    hint:
      en: room for something, a seat or an open area
      de: Raum für etwas, ein Sitz oder eine freie Fläche
      it: per metterci qualcosa, per sedersi o all'aperto
      fr: de l'espace, un siège ou un lieu dégagé
    sentence: En cuschina havein nus plaz per ina gronda meisa.
    sentenceMeanings:
      en: In the kitchen we have space for a big table.
      de: In der Küche haben wir Platz für einen grossen Tisch.
      it: In cucina abbiamo spazio per un grande tavolo.
      fr: À la cuisine, nous avons de la place pour une grande table.
    phrases:
      - rm: prender plaz
        meanings:
          en: to take a seat
          de: Platz nehmen
          it: accomodarsi
          fr: prendre place
  - id: lautga
    headword: lautga
    pos: noun
    gender: f
    plural: lautgas
    pronunciation: ˈlawtɕə
    meanings: { en: [balcony], de: [Balkon, Laube], it: [balcone], fr: [balcon] }
    sentence: Lein ir ora e beiber il caffè silla lautga!
    sentenceMeanings:
      en: Let's go outside and have our coffee on the balcony!
      de: Gehen wir hinaus und trinken den Kaffee auf dem Balkon!
      it: Andiamo fuori a bere il caffè sul balcone!
      fr: Sortons boire le café sur le balcon !
  - id: glisch
    headword: glisch
    pos: noun
    gender: f
    plural: glischs
    pronunciation: ʎiʃ
    meanings: { en: [light], de: [Licht], it: [luce], fr: [lumière] }
    hint:
      en: what a lamp or the sun gives
      de: was Lampe oder Sonne spenden
      it: la dà una lampada o il sole
      fr: ce que donne une lampe ou le soleil
    sentence: Quella cazzola dat memia pauca glisch.
    sentenceMeanings:
      en: This lamp gives too little light.
      de: Diese Lampe gibt zu wenig Licht.
      it: Questa lampada fa troppo poca luce.
      fr: Cette lampe donne trop peu de lumière.
  - id: clar
    headword: clar
    pos: adjective
    pronunciation: klar
    forms:
      feminine: clara
      masculinePlural: clars
      femininePlural: claras
      predicative: clars
      adverb: claramein
    meanings: { en: [bright, light, clear], de: [hell, klar], it: [chiaro, luminoso], fr: [clair] }
    sentence: Cun treis finiastras ei la stiva fetg clara.
    sentenceForm: clara
    sentenceMeanings:
      en: With three windows, the living room is very bright.
      de: Mit drei Fenstern ist die Stube sehr hell.
      it: Con tre finestre il soggiorno è molto luminoso.
      fr: Avec trois fenêtres, le salon est très clair.
  - id: stgir
    headword: stgir
    pos: adjective
    pronunciation: ʃtɕir
    forms:
      feminine: stgira
      masculinePlural: stgirs
      femininePlural: stgiras
      predicative: stgirs
    meanings: { en: [dark], de: [dunkel], it: [buio, scuro], fr: [sombre, foncé] }
    sentence: Il zuler ha negina finiastra ed ei stgirs.
    sentenceForm: stgirs
    sentenceMeanings:
      en: The corridor has no window and is dark.
      de: Der Gang hat kein Fenster und ist dunkel.
      it: Il corridoio non ha finestre ed è buio.
      fr: Le couloir n'a pas de fenêtre et il est sombre.
  - id: cauld
    headword: cauld
    pos: adjective
    pronunciation: kawlt
    forms:
      feminine: caulda
      masculinePlural: caulds
      femininePlural: cauldas
      predicative: caulds
    meanings: { en: [warm, hot], de: [warm, heiss], it: [caldo], fr: [chaud] }
    sentence: Sper la pegna eis ei adina cauld.
    sentenceMeanings:
      en: It is always warm next to the stove.
      de: Neben dem Ofen ist es immer warm.
      it: Accanto alla stufa fa sempre caldo.
      fr: Près du poêle, il fait toujours chaud.
  - id: freid
    headword: freid
    pos: adjective
    pronunciation: frɛjt
    forms:
      feminine: freida
      masculinePlural: freids
      femininePlural: freidas
      predicative: freids
    meanings: { en: [cold], de: [kalt], it: [freddo], fr: [froid] }
    sentence: Beiba tiu te, el vegn freids!
    sentenceForm: freids
    sentenceMeanings:
      en: Drink your tea, it's getting cold!
      de: Trink deinen Tee, er wird kalt!
      it: Bevi il tuo tè, diventa freddo!
      fr: Bois ton thé, il refroidit !
    phrases:
      - rm: haver freid
        meanings:
          en: to feel cold
          de: frieren
          it: avere freddo
          fr: avoir froid
  - id: scaldar
    headword: scaldar
    pos: verb
    pronunciation: ʃkəlˈdar
    auxiliary: haver
    forms:
      present: [scauldel, scauldas, scaulda, scaldein, scaldeis, scauldan]
      imperfect: [scaldavel, scaldavas, scaldava, scaldavan, scaldavas, scaldavan]
      conditional: [scaldass, scaldasses, scaldass, scaldassen, scaldasses, scaldassen]
      subjunctive: [scauldi, scauldies, scauldi, scaldeien, scaldeies, scauldien]
      participle: [scaldau, scaldaus, scaldada, scaldai, scaldadas]
      imperative: [scaulda, scaldei]
      gerund: scaldond
    meanings: { en: [to heat, to warm], de: [heizen, wärmen], it: [riscaldare, scaldare], fr: [chauffer, réchauffer] }
    sentence: Il schaner stuein nus scaldar di e notg.
    sentenceMeanings:
      en: In January we have to heat the house day and night.
      de: Im Januar müssen wir Tag und Nacht heizen.
      it: In gennaio dobbiamo riscaldare giorno e notte.
      fr: En janvier, nous devons chauffer jour et nuit.
    irregularNote:
      en: "The stem changes when stressed: *el scaulda*, *els scauldan*, but *nus scaldein*."
      de: "Der Stamm ändert sich, wenn er betont ist: *el scaulda*, *els scauldan*, aber *nus scaldein*."
      it: "La radice cambia quando è accentata: *el scaulda*, *els scauldan*, ma *nus scaldein*."
      fr: "Le radical change sous l'accent : *el scaulda*, *els scauldan*, mais *nus scaldein*."
  - id: ins
    headword: ins
    pos: pronoun
    pronunciation: ins
    meanings: { en: [one, people], de: [man], it: [si], fr: [on] }
    hint:
      en: "the impersonal subject: anyone at all"
      de: das unpersönliche Subjekt
      it: il soggetto impersonale
      fr: le sujet impersonnel
    sentence: Ins sto pagar il tscheins mintga meins.
    sentenceMeanings:
      en: One has to pay the rent every month.
      de: Man muss die Miete jeden Monat bezahlen.
      it: Si deve pagare l'affitto ogni mese.
      fr: On doit payer le loyer chaque mois.
  - id: perquei
    headword: perquei
    pos: adverb
    pronunciation: pərˈkwɛj
    meanings: { en: [that is why, therefore], de: [deshalb, darum], it: [perciò, per questo], fr: [c'est pourquoi, pour cela] }
    sentence: Nossa habitaziun ei pintga, perquei tscherchein nus ina casa.
    sentenceMeanings:
      en: Our flat is small; that is why we are looking for a house.
      de: Unsere Wohnung ist klein, deshalb suchen wir ein Haus.
      it: Il nostro appartamento è piccolo, perciò cerchiamo una casa.
      fr: Notre appartement est petit, c'est pourquoi nous cherchons une maison.
    phrases:
      - rm: perquei che
        meanings:
          en: because
          de: weil
          it: perché
          fr: parce que
note:
  kind: grammar
  titles:
    en: Verbs with *-esch-*
    de: Verben mit *-esch-*
    it: I verbi con *-esch-*
    fr: Les verbes en *-esch-*
  body:
    en: |-
      Many verbs in *-ar* and *-ir* slip *-esch-* between the stem and the usual present endings, and it takes the stress. The forms for *nus* and *vus* go without it.

      You already know *habitar*, *affittar* and *capir*. The infinitive does not show whether a verb belongs to this group, so learn each new verb together with its *jeu* form.
    de: |-
      Viele Verben auf *-ar* und *-ir* schieben im Präsens *-esch-* zwischen den Stamm und die gewohnten Endungen. Diese Silbe ist betont. Die Formen für *nus* und *vus* kommen ohne sie aus.

      Du kennst schon *habitar*, *affittar* und *capir*. Dem Infinitiv siehst du nicht an, ob ein Verb dazugehört. Lerne darum jedes neue Verb mit seiner Form für *jeu*.
    it: |-
      Molti verbi in *-ar* e *-ir* inseriscono al presente *-esch-*, accentato, tra la radice e le solite desinenze. Le forme di *nus* e *vus* ne fanno a meno, proprio come «capisco» e «capiamo».

      Conosci già *habitar*, *affittar* e *capir*. L'infinito non rivela se un verbo appartiene a questo gruppo: impara quindi ogni nuovo verbo con la forma di *jeu*.
    fr: |-
      Au présent, beaucoup de verbes en *-ar* et en *-ir* insèrent *-esch-*, qui porte l'accent, entre le radical et les terminaisons habituelles. Les formes de *nus* et *vus* s'en passent.

      Vous connaissez déjà *habitar*, *affittar* et *capir*. L'infinitif ne dit pas si un verbe appartient à ce groupe : apprenez donc chaque nouveau verbe avec la forme de *jeu*.
  table:
    header: ["", habitar]
    rows:
      - [jeu, habiteschel]
      - [ti, habiteschas]
      - ["el, ella", habitescha]
      - [nus, habitein]
      - [vus, habiteis]
      - ["els, ellas", habiteschan]
  examples:
    - rm: Tgi affittescha quella habitaziun?
      meanings:
        en: Who is renting out this flat?
        de: Wer vermietet diese Wohnung?
        it: Chi affitta questo appartamento?
        fr: Qui loue cet appartement ?
    - rm: Jeu habiteschel a Trun. Nua habiteis Vus?
      meanings:
        en: I live in Trun. Where do you live?
        de: Ich wohne in Trun. Wo wohnen Sie?
        it: Io abito a Trun. Lei dove abita?
        fr: J'habite à Trun. Où habitez-vous ?
