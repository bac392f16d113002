id: illness
subtitles:
  en: Feeling ill
  de: Krank sein
  it: Sentirsi male
  fr: Être malade
words:
  - id: mal
    headword: mal
    pos: noun
    gender: m
    plural: mals
    pronunciation: mal
    meanings: { en: [ache, badly], de: [Weh, schlecht], it: [male], fr: [mal] }
    hint:
      en: the short word, said with the part that hurts
      de: das kurze Wort, zusammen mit dem Körperteil
      it: la parola breve, seguita dalla parte del corpo
      fr: le mot court, suivi de la partie du corps
    sentence: Suenter treis tocs petta ha Linus mal il venter.
    sentenceMeanings:
      en: After three pieces of cake Linus has a tummy ache.
      de: Nach drei Stück Kuchen hat Linus Bauchweh.
      it: Dopo tre fette di torta Linus ha mal di pancia.
      fr: Après trois parts de gâteau, Linus a mal au ventre.
    phrases:
      - rm: mal il tgau
        meanings:
          en: headache
          de: Kopfweh
          it: mal di testa
          fr: mal de tête
      - rm: far mal
        meanings:
          en: to hurt
          de: wehtun
          it: fare male
          fr: faire mal
      - rm: jeu stun mal
        meanings:
          en: I'm sorry
          de: es tut mir leid
          it: mi dispiace
          fr: je suis désolé
  - id: dolur
    headword: dolur
    pos: noun
    gender: f
    plural: dolurs
    pronunciation: dɔˈlur
    meanings: { en: [pain], de: [Schmerz], it: [dolore], fr: [douleur] }
    sentence: Haveis Vus aunc fermas dolurs ella comba?
    sentenceForm: dolurs
    sentenceMeanings:
      en: Do you still have severe pain in your leg?
      de: Haben Sie noch starke Schmerzen im Bein?
      it: Ha ancora forti dolori alla gamba?
      fr: Avez-vous encore de fortes douleurs dans la jambe ?
  - id: malsaun
    headword: malsaun
    pos: adjective
    pronunciation: məlˈsawn
    forms:
      feminine: malsauna
      masculinePlural: malsauns
      femininePlural: malsaunas
      predicative: malsauns
    meanings: { en: [ill, sick], de: [krank], it: [malato], fr: [malade] }
    sentence: Gion ei malsauns e sto star en letg.
    sentenceForm: malsauns
    sentenceMeanings:
      en: Gion is ill and has to stay in bed.
      de: Gion ist krank und muss im Bett bleiben.
      it: Gion è malato e deve stare a letto.
      fr: Gion est malade et doit rester au lit.
  - id: malsogna
    headword: malsogna
    pos: noun
    gender: f
    plural: malsognas
    pronunciation: məlˈsɔɲə
    meanings: { en: [illness, disease], de: [Krankheit], it: [malattia], fr: [maladie] }
    sentence: Suenter ina liunga malsogna sa Rita puspei luvrar.
    sentenceMeanings:
      en: After a long illness Rita is able to work again.
      de: Nach einer langen Krankheit kann Rita wieder arbeiten.
      it: Dopo una lunga malattia Rita può di nuovo lavorare.
      fr: Après une longue maladie, Rita peut de nouveau travailler.
  - id: febra
    headword: febra
    pos: noun
    gender: f
    pronunciation: ˈfebrə
    meanings: { en: [fever], de: [Fieber], it: [febbre], fr: [fièvre] }
    sentence: Tiu frunt ei caulds, ti has segir febra.
    sentenceMeanings:
      en: Your forehead is hot, you must have a fever.
      de: Deine Stirn ist heiss, du hast sicher Fieber.
      it: Hai la fronte calda, hai di sicuro la febbre.
      fr: Ton front est chaud, tu as sûrement de la fièvre.
  - id: tuoscher
    headword: tuoscher
    pos: verb
    pronunciation: ˈtuəʃər
    auxiliary: haver
    forms:
      present: [tuoschel, tuoschas, tuoscha, tuschin, tuschis, tuoschan]
      imperfect: [tuschevel, tuschevas, tuscheva, tuschevan, tuschevas, tuschevan]
      conditional: [tuschess, tuschesses, tuschess, tuschessen, tuschesses, tuschessen]
      subjunctive: [tuoschi, tuoschies, tuoschi, tuschîen, tuschîes, tuoschien]
      participle: [tuschiu, null, null, null, null]
      imperative: [tuoscha, tuschi]
      gerund: tuschend
    meanings: { en: [to cough], de: [husten], it: [tossire], fr: [tousser] }
    sentence: Tegn il maun avon la bucca, sche ti stos tuoscher!
    sentenceMeanings:
      en: Put your hand over your mouth if you have to cough!
      de: Halt die Hand vor den Mund, wenn du husten musst!
      it: Metti la mano davanti alla bocca, se devi tossire!
      fr: Mets la main devant la bouche si tu dois tousser !
    irregularNote:
      en: "The stem changes when the ending is stressed: *jeu tuoschel*, but *nus tuschin* and the participle *tuschiu*."
      de: "Der Stamm ändert sich, wenn die Endung betont ist: *jeu tuoschel*, aber *nus tuschin* und das Partizip *tuschiu*."
      it: "La radice cambia quando l'accento cade sulla desinenza: *jeu tuoschel*, ma *nus tuschin* e il participio *tuschiu*."
      fr: "Le radical change quand la terminaison est accentuée : *jeu tuoschel*, mais *nus tuschin* et le participe *tuschiu*."
  - id: infecziun
    headword: infecziun
    pos: noun
    gender: f
    plural: infecziuns
    pronunciation: infəkˈtsjun
    meanings: { en: [infection], de: [Infektion], it: [infezione], fr: [infection] }
    sentence: La febra vegn dad in'infecziun ell'ureglia.
    sentenceMeanings:
      en: The fever comes from an infection in the ear.
      de: Das Fieber kommt von einer Infektion im Ohr.
      it: La febbre viene da un'infezione all'orecchio.
      fr: La fièvre vient d'une infection de l'oreille.
  - id: grippa
    headword: grippa
    pos: noun
    gender: f
    pronunciation: ˈɡripə
    meanings: { en: [flu], de: [Grippe], it: [influenza], fr: [grippe] }
    sentence: Tut la famiglia ei en letg culla grippa.
    sentenceMeanings:
      en: The whole family is in bed with flu.
      de: Die ganze Familie liegt mit Grippe im Bett.
      it: Tutta la famiglia è a letto con l'influenza.
      fr: Toute la famille est au lit avec la grippe.
  - id: sesentir
    headword: sesentir
    pos: verb
    pronunciation: səsənˈtir
    auxiliary: esser
    forms:
      present: [sesentel, sesentas, sesenta, sesentin, sesentis, sesentan]
      imperfect: [sesentevel, sesentevas, sesenteva, sesentevan, sesentevas, sesentevan]
      conditional: [sesentess, sesentesses, sesentess, sesentessen, sesentesses, sesentessen]
      subjunctive: [sesenti, sesenties, sesenti, sesentîen, sesentîes, sesentien]
      participle: [sesentiu, sesentius, sesentida, sesenti, sesentidas]
      imperative: [sesenta, sesenti]
      gerund: sesentend
    meanings: { en: [to feel], de: [sich fühlen], it: [sentirsi], fr: [se sentir] }
    hint:
      en: well, ill or at home
      de: gut, krank oder zu Hause
      it: bene, male o a casa
      fr: bien, mal ou chez soi
    sentence: Co sesentas ti oz, in tec meglier?
    sentenceForm: sesentas
    sentenceMeanings:
      en: How do you feel today, a bit better?
      de: Wie fühlst du dich heute, ein bisschen besser?
      it: Come ti senti oggi, un po' meglio?
      fr: Comment te sens-tu aujourd'hui, un peu mieux ?
  - id: sentir
    headword: sentir
    pos: verb
    pronunciation: sənˈtir
    auxiliary: haver
    forms:
      present: [sentel, sentas, senta, sentin, sentis, sentan]
      imperfect: [sentevel, sentevas, senteva, sentevan, sentevas, sentevan]
      conditional: [sentess, sentesses, sentess, sentessen, sentesses, sentessen]
      subjunctive: [senti, senties, senti, sentîen, sentîes, sentien]
      participle: [sentiu, sentius, sentida, senti, sentidas]
      imperative: [senta, senti]
      gerund: sentend
    meanings: { en: [to feel, to sense], de: [spüren, fühlen], it: [sentire, percepire], fr: [sentir, ressentir] }
    hint:
      en: something, such as cold or pain
      de: etwas, zum Beispiel Kälte oder Schmerz
      it: qualcosa, come il freddo o un dolore
      fr: quelque chose, comme le froid ou une douleur
    sentence: Tgei ferdaglia! Jeu sentel buca pli mes peis.
    sentenceForm: sentel
    sentenceMeanings:
      en: It's freezing! I can't feel my feet any more.
      de: Was für eine Kälte! Ich spüre meine Füsse nicht mehr.
      it: Che freddo! Non sento più i piedi.
      fr: Quel froid ! Je ne sens plus mes pieds.
  - id: pitir
    headword: pitir
    pos: verb
    pronunciation: piˈtir
    auxiliary: haver
    forms:
      present: [piteschel, piteschas, pitescha, pitin, pitis, piteschan]
      imperfect: [pitevel, pitevas, piteva, pitevan, pitevas, pitevan]
      conditional: [pitess, pitesses, pitess, pitessen, pitesses, pitessen]
      subjunctive: [piteschi, piteschies, piteschi, pitîen, pitîes, piteschien]
      participle: [pitiu, pitius, pitida, piti, pitidas]
      imperative: [pitescha, piti]
      gerund: pitend
    meanings: { en: [to suffer], de: [leiden], it: [soffrire], fr: [souffrir] }
    sentence: La stad pitescha nies tgaun dalla calira.
    sentenceForm: pitescha
    sentenceMeanings:
      en: In summer our dog suffers from the heat.
      de: Im Sommer leidet unser Hund unter der Hitze.
      it: D'estate il nostro cane soffre il caldo.
      fr: En été, notre chien souffre de la chaleur.
  - id: fleivel
    headword: fleivel
    pos: adjective
    pronunciation: ˈflɛjvəl
    forms:
      feminine: fleivla
      masculinePlural: fleivels
      femininePlural: fleivlas
      predicative: fleivels
    meanings: { en: [weak], de: [schwach], it: [debole], fr: [faible] }
    sentence: Barla ei aunc memia fleivla per levar.
    sentenceForm: fleivla
    sentenceMeanings:
      en: Barla is still too weak to get up.
      de: Barla ist noch zu schwach, um aufzustehen.
      it: Barla è ancora troppo debole per alzarsi.
      fr: Barla est encore trop faible pour se lever.
  - id: fazalet
    headword: fazalet
    pos: noun
    gender: m
    plural: fazalets
    pronunciation: fətsəˈlɛt
    meanings: { en: [handkerchief], de: [Taschentuch], it: [fazzoletto], fr: [mouchoir] }
    sentence: Pren in fazalet, tiu nas cuora!
    sentenceMeanings:
      en: Take a handkerchief, your nose is running!
      de: Nimm ein Taschentuch, deine Nase läuft!
      it: Prendi un fazzoletto, ti cola il naso!
      fr: Prends un mouchoir, ton nez coule !
  - id: scher
    headword: scher
    pos: verb
    pronunciation: ʒer
    auxiliary: haver
    forms:
      present: [schaiel, schais, schai, schischin, schischis, schain]
      imperfect: [schischevel, schischevas, schischeva, schischevan, schischevas, schischevan]
      conditional: [schischess, schischesses, schischess, schischessen, schischesses, schischessen]
      subjunctive: [schaigi, schaigies, schaigi, schischîen, schischîes, schaigien]
      participle: [schischiu, schischius, schischida, schischi, schischidas]
      imperative: [schai, schischi]
      gerund: schischend
      variant: [schaias, schaian]
    meanings: { en: [to lie], de: [liegen], it: [stare sdraiato, giacere], fr: [être couché] }
    hint:
      en: in bed or on the ground
      de: im Bett oder am Boden
      it: a letto o per terra
      fr: au lit ou par terre
    sentence: Il gat schai tut il di sil canapé.
    sentenceForm: schai
    sentenceMeanings:
      en: The cat lies on the sofa all day.
      de: Die Katze liegt den ganzen Tag auf dem Sofa.
      it: Il gatto sta sdraiato tutto il giorno sul divano.
      fr: Le chat est couché toute la journée sur le canapé.
    irregularNote:
      en: "Irregular: *jeu schaiel*, *ti schais*, *el schai*, *nus schischin*. The participle is *schischiu*."
      de: "Unregelmässig: *jeu schaiel*, *ti schais*, *el schai*, *nus schischin*. Das Partizip lautet *schischiu*."
      it: "Irregolare: *jeu schaiel*, *ti schais*, *el schai*, *nus schischin*. Il participio è *schischiu*."
      fr: "Irrégulier : *jeu schaiel*, *ti schais*, *el schai*, *nus schischin*. Le participe est *schischiu*."
    evidence:
      forms: The corpus has no perfect. The auxiliary haver rests on news counts of 32 for the uninflected schischiu, 3 for schischius and 0 for schischida and schischi.
  - id: tremblar
    headword: tremblar
    pos: verb
    pronunciation: trəmˈblar
    auxiliary: haver
    forms:
      present: [tremblel, tremblas, trembla, tremblein, trembleis, tremblan]
      imperfect: [tremblavel, tremblavas, tremblava, tremblavan, tremblavas, tremblavan]
      conditional: [tremblass, tremblasses, tremblass, tremblassen, tremblasses, tremblassen]
      subjunctive: [trembli, tremblies, trembli, trembleien, trembleies, tremblien]
      participle: [tremblau, null, null, null, null]
      imperative: [trembla, tremblei]
      gerund: tremblond
    meanings: { en: [to tremble, to shiver], de: [zittern], it: [tremare], fr: [trembler] }
    sentence: Nina trembla dil freid, dai ad ella tia giacca!
    sentenceForm: trembla
    sentenceMeanings:
      en: Nina is shivering with cold, give her your jacket!
      de: Nina zittert vor Kälte, gib ihr deine Jacke!
      it: Nina trema dal freddo, dalle la tua giacca!
      fr: Nina tremble de froid, donne-lui ta veste !
  - id: suar
    headword: suar
    pos: verb
    pronunciation: suˈar
    auxiliary: haver
    forms:
      present: [siuel, siuas, siua, suein, sueis, siuan]
      imperfect: [suavel, suavas, suava, suavan, suavas, suavan]
      conditional: [suass, suasses, suass, suassen, suasses, suassen]
      subjunctive: [siui, siuies, siui, sueien, sueies, siuien]
      participle: [suau, suaus, suada, suai, suadas]
      imperative: [siua, suei]
      gerund: suond
    meanings: { en: [to sweat], de: [schwitzen], it: [sudare], fr: [transpirer] }
    sentence: Jeu hai suau, mia camischa ei tut bletscha.
    sentenceForm: suau
    sentenceMeanings:
      en: I've been sweating, my shirt is all wet.
      de: Ich habe geschwitzt, mein Hemd ist ganz nass.
      it: Ho sudato, la mia camicia è tutta bagnata.
      fr: J'ai transpiré, ma chemise est toute mouillée.
    irregularNote:
      en: "The stem changes when stressed: *jeu siuel*, *el siua*, but *nus suein*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu siuel*, *el siua*, aber *nus suein*."
      it: "La radice cambia quando è accentata: *jeu siuel*, *el siua*, ma *nus suein*."
      fr: "Le radical change sous l'accent : *jeu siuel*, *el siua*, mais *nus suein*."
  - id: dapi
    headword: dapi
    pos: preposition
    pronunciation: dəˈpi
    meanings: { en: [since], de: [seit], it: [da, fin da], fr: [depuis] }
    hint:
      en: from a point in time
      de: ab einem Zeitpunkt
      it: a partire da un momento
      fr: à partir d'un moment
    sentence: Dapi gliendisdis hai jeu mal ils dents.
    sentenceMeanings:
      en: I've had toothache since Monday.
      de: Seit Montag habe ich Zahnweh.
      it: Ho mal di denti da lunedì.
      fr: J'ai mal aux dents depuis lundi.
    phrases:
      - rm: dapi lu
        meanings:
          en: since then
          de: seither
          it: da allora
          fr: depuis lors
  - id: strusch
    headword: strusch
    pos: adverb
    pronunciation: ʃtruʃ
    meanings: { en: [hardly, barely], de: [kaum], it: [a malapena, appena], fr: [à peine] }
    sentence: Cun quei vent audel jeu strusch tia vusch.
    sentenceMeanings:
      en: With this wind I can hardly hear your voice.
      de: Bei diesem Wind höre ich deine Stimme kaum.
      it: Con questo vento sento a malapena la tua voce.
      fr: Avec ce vent, j'entends à peine ta voix.
note:
  kind: grammar
  titles:
    en: Saying where it hurts
    de: Sagen, wo es wehtut
    it: Dire dove fa male
    fr: Dire où l'on a mal
  body:
    en: |-
      To say what hurts, use *haver mal* and add the part of the body with its article. No preposition comes in between. You can also make the part the subject of *far mal*; the person who suffers then takes *a*.

      Take care with *jeu stun mal*: it is the usual way to say “I'm sorry”.
    de: |-
      Um zu sagen, was wehtut, nimmst du *haver mal* und hängst den Körperteil mit seinem Artikel an, ohne Präposition. Der Körperteil kann auch Subjekt von *far mal* sein; wem er wehtut, steht dann mit *a*.

      Pass auf bei *jeu stun mal*: So sagt man gewöhnlich «es tut mir leid».
    it: |-
      Per dire che cosa ti fa male usa *haver mal* e aggiungi la parte del corpo con il suo articolo, senza preposizione. La parte del corpo può anche essere il soggetto di *far mal*; chi soffre è allora introdotto da *a*.

      Attenzione a *jeu stun mal*: è il modo consueto di dire «mi dispiace».
    fr: |-
      Pour dire où vous avez mal, employez *haver mal* suivi de la partie du corps avec son article, sans préposition. La partie du corps peut aussi être le sujet de *far mal* ; la personne qui souffre est alors introduite par *a*.

      Attention à *jeu stun mal* : c'est la façon habituelle de dire « je suis désolé ».
  examples:
    - rm: Has ti mal il tgau?
      meanings:
        en: Have you got a headache?
        de: Hast du Kopfweh?
        it: Hai mal di testa?
        fr: Tu as mal à la tête ?
    - rm: Nina ha mal las ureglias.
      meanings:
        en: Nina has earache.
        de: Nina hat Ohrenweh.
        it: Nina ha mal d'orecchi.
        fr: Nina a mal aux oreilles.
    - rm: Il bratsch fa mal a mi.
      meanings:
        en: My arm hurts.
        de: Der Arm tut mir weh.
        it: Mi fa male il braccio.
        fr: Mon bras me fait mal.
